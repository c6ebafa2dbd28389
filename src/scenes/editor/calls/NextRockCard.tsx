import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {CallSummary} from 'components/CallSummary';
import {Card} from 'components/Card';
import {ShotDiagram} from 'components/SheetDiagram/ShotDiagram';
import {Text} from 'components/Text';
import {ThrowerLine} from 'components/ThrowerLine';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {SituationRecord} from 'domain/types';
import {formatDelivery} from 'formatters/shot';
import {getText} from 'i18n';
import {previewFirstCall} from 'simulation';
import styles from './styles';

interface Props {
  record: SituationRecord;
  editProps: TouchableProps;
  controls: ReactElement;
  onAnalyze: () => void;
}

export function NextRockCard({
  record,
  editProps,
  controls,
  onAnalyze,
}: Props): ReactElement {
  const shot = useMemo(() => previewFirstCall(record), [record]);
  return (
    <Card isFeatured testID="next-rock-card" style={styles.card}>
      <View style={styles.cardHeader}>
        <View style={styles.texts}>
          <Text
            variant="overline"
            color="highlight">{`1 · ${getText('call.nextRock')}`}</Text>
          <ThrowerLine situation={record.situation} callIndex={0} />
        </View>
        {controls}
      </View>
      <Touchable style={styles.cardBody} {...editProps}>
        <View style={styles.cardSummary}>
          <CallSummary call={record.calls[0]} />
        </View>
        <ShotDiagram
          stones={record.stones}
          shot={shot}
          style={styles.cardDiagram}
        />
      </Touchable>
      <View style={styles.cardFooter}>
        <Text variant="caption" color="muted" style={styles.cardSummary}>
          {shot ? formatDelivery(shot.delivery) : getText('calls.noTarget')}
        </Text>
        <Button
          variant="pill"
          icon="play"
          label={getText('analysis.open')}
          onPress={onAnalyze}
        />
      </View>
    </Card>
  );
}
