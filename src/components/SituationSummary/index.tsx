import type {ReactElement} from 'react';
import {View} from 'react-native';
import {calculateCount} from 'domain/count';
import type {SituationRecord} from 'domain/types';
import {formatShortCount} from 'formatters/count';
import {formatGameSummary} from 'formatters/situation';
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
  const count = calculateCount(record.stones);
  const gameSummary = formatGameSummary(record.situation);
  return (
    <Touchable
      aria-label={[
        record.situation.title,
        gameSummary,
        formatShortCount(count),
        caption,
      ].join(', ')}
      style={styles.row}
      {...touchableProps}>
      <HouseThumbnail stones={record.stones} />
      <View style={styles.texts}>
        <Text variant="heading">{record.situation.title}</Text>
        <Text variant="caption" color="muted">
          {gameSummary}
        </Text>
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
