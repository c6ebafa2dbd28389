import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CallSummary} from 'components/CallSummary';
import {Card} from 'components/Card';
import {SituationDiagram} from 'components/SheetDiagram/SituationDiagram';
import {Text} from 'components/Text';
import {ThrowerLine} from 'components/ThrowerLine';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';
import styles from './styles';

interface Props {
  record: SituationRecord;
  editProps: TouchableProps;
  controls: ReactElement;
}

export function NextRockCard({
  record,
  editProps,
  controls,
}: Props): ReactElement {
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
        <SituationDiagram record={record} style={styles.cardDiagram} />
      </Touchable>
    </Card>
  );
}
