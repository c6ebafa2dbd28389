import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {StoneGlyph} from 'components/Stone/StoneGlyph';
import {Text} from 'components/Text';
import {getOpposingColor} from 'domain/stones';
import type {Situation, StoneColor} from 'domain/types';
import {
  formatHammer,
  formatScore,
  formatScoreWithColors,
} from 'formatters/situation';
import {getText} from 'i18n';
import styles from './styles';

function Team({color, name}: {color: StoneColor; name: string}): ReactElement {
  return (
    <View style={styles.team}>
      <StoneGlyph color={color} size={22} />
      <Text variant="caption" color="muted">
        {name}
      </Text>
    </View>
  );
}

export function Scoreboard({situation}: {situation: Situation}): ReactElement {
  const {endNumber, ownColor, hammer} = situation;
  return (
    <View style={styles.tiles}>
      <Card accessible style={styles.tile}>
        <Text variant="caption" color="muted">
          {getText('fields.endNumber')}
        </Text>
        <Text variant="heading">{endNumber}</Text>
      </Card>

      <Card
        accessible
        aria-label={formatScoreWithColors(situation)}
        style={[styles.tile, styles.scoreTile]}>
        <Team color={ownColor} name={getText('brief.us')} />
        <View style={styles.team}>
          <Text variant="caption" color="muted">
            {getText('brief.score')}
          </Text>
          <Text variant="heading">{formatScore(situation)}</Text>
        </View>
        <Team color={getOpposingColor(ownColor)} name={getText('brief.them')} />
      </Card>

      <Card accessible aria-label={formatHammer(situation)} style={styles.tile}>
        {hammer === 'unknown' ? (
          <Text variant="label" color="muted">
            {formatHammer(situation)}
          </Text>
        ) : (
          <>
            <Text variant="caption" color="muted">
              {getText('fields.hammer')}
            </Text>
            <View style={styles.hammer}>
              <StoneGlyph color={hammer} size={20} />
              <Text variant="heading">{getText(`color.${hammer}`)}</Text>
            </View>
          </>
        )}
      </Card>
    </View>
  );
}
