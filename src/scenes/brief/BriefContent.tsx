import type {ReactElement, Ref} from 'react';
import {View} from 'react-native';
import {CallSheet} from 'components/CallSheet';
import {CallSummary} from 'components/CallSummary';
import {Card} from 'components/Card';
import {CountHeadline} from 'components/CountHeadline';
import {Signature} from 'components/Signature';
import {Section} from 'components/Section';
import {ShotDiagram} from 'components/SheetDiagram/ShotDiagram';
import {Text} from 'components/Text';
import {ThrowerLine} from 'components/ThrowerLine';
import {calculateCount} from 'domain/count';
import type {SituationRecord} from 'domain/types';
import {formatDiscipline, formatGameState} from 'formatters/game';
import {formatDelivery} from 'formatters/shot';
import {formatOpponent} from 'formatters/situation';
import {joinParts} from 'formatters/text';
import {getText} from 'i18n';
import type {ShotPreview} from 'simulation';
import {Scoreboard} from './Scoreboard';
import styles from './styles';

interface Props {
  ref: Ref<View>;
  record: SituationRecord;
  shot: ShotPreview | undefined;
}

/** Also the shared image: a capture needs an opaque view that is not collapsed. */
export function BriefContent({ref, record, shot}: Props): ReactElement {
  const {situation, stones, calls} = record;
  const subtitle = joinParts([
    formatOpponent(situation),
    formatDiscipline(situation),
    situation.objective,
  ]);
  const iceNote = situation.iceNote.trim();
  return (
    <View ref={ref} collapsable={false} style={styles.content}>
      <View style={styles.inset}>
        <Text role="heading" variant="title">
          {situation.title}
        </Text>
        {subtitle !== '' && <Text color="muted">{subtitle}</Text>}
      </View>
      <Scoreboard situation={situation} />
      <Text variant="strong" color="highlight" style={styles.inset}>
        {formatGameState(situation)}
      </Text>

      <Card style={styles.houseCard}>
        <View style={styles.countRow}>
          <CountHeadline count={calculateCount(stones)} />
        </View>
        <ShotDiagram
          isFullWidth
          stones={stones}
          shot={shot}
          style={styles.diagram}
        />
      </Card>

      <Card isFeatured>
        <View style={styles.nextRockHeader}>
          <Text variant="overline" color="highlight">
            {getText('call.nextRock')}
          </Text>
          <ThrowerLine situation={situation} callIndex={0} />
        </View>
        {calls.length > 0 ? (
          <CallSummary call={calls[0]} />
        ) : (
          <Text color="muted">{getText('call.none')}</Text>
        )}
        {shot && (
          <Text variant="caption" color="muted">
            {formatDelivery(shot.delivery)}
          </Text>
        )}
      </Card>
      {calls.length > 0 && <CallSheet calls={calls} />}

      <Section title={getText('fields.iceNote')}>
        <Text color={iceNote === '' ? 'muted' : 'text'} style={styles.inset}>
          {iceNote === '' ? getText('brief.noIceNote') : iceNote}
        </Text>
      </Section>

      <Signature text={getText('app.name')} />
    </View>
  );
}
