import type {ReactElement} from 'react';
import {View} from 'react-native';
import {calculateScore} from 'domain/count';
import type {SituationRecord} from 'domain/types';
import {formatShortCount} from 'formatters/count';
import {formatEndAndScore, formatOpponent} from 'formatters/situation';
import {joinParts} from 'formatters/text';
import {CountBadge} from '../Badge/CountBadge';
import {HouseThumbnail} from '../SheetDiagram/HouseThumbnail';
import {Text} from '../Text';
import {Touchable, type TouchableProps} from '../Touchable';
import styles from './styles';

interface Props extends TouchableProps {
  record: SituationRecord;
  caption: string;
}

/** A situation as a pressable list row. */
export function SituationSummary({
  record,
  caption,
  ...touchableProps
}: Props): ReactElement {
  const count = calculateScore(record.stones);
  const opponent = formatOpponent(record.situation);
  const endAndScore = formatEndAndScore(record.situation);
  return (
    <Touchable
      aria-label={joinParts(
        [
          record.situation.title,
          opponent,
          endAndScore,
          formatShortCount(count),
          caption,
        ],
        ', ',
      )}
      style={styles.row}
      {...touchableProps}>
      <HouseThumbnail stones={record.stones} />
      <View style={styles.texts}>
        <Text variant="heading">{record.situation.title}</Text>
        <View style={styles.gameSummary}>
          {opponent !== null && (
            <Text variant="caption" color="muted">{`${opponent} ·`}</Text>
          )}
          <Text variant="caption" color="muted">
            {endAndScore}
          </Text>
        </View>
        <View style={styles.footer}>
          <CountBadge count={count} />
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
