import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {CardTitle} from 'components/Card/CardTitle';
import {Note} from 'components/Note';
import {
  createTeamSegments,
  SegmentedField,
} from 'components/SegmentedControl/SegmentedField';
import {Text} from 'components/Text';
import {hasUntiedExtraEnd} from 'domain/game';
import type {Hammer, Situation} from 'domain/types';
import {formatGameState} from 'formatters/game';
import {formatPercentage} from 'formatters/number';
import {getText} from 'i18n';
import styles from './styles';
import {
  useWinProbabilityViewModel,
  type WinTable,
} from './useWinProbabilityViewModel';

function ResultRows({table}: {table: WinTable}): ReactElement {
  return (
    <>
      {table.rows.map(({label, probability}) => (
        <View accessible key={label} testID="end-result" style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="strong" style={styles.percentage}>
            {formatPercentage(probability)}
          </Text>
          <View style={styles.track}>
            <View style={[styles.fill, {width: `${100 * probability}%`}]} />
          </View>
        </View>
      ))}
      {table.verdict !== null && (
        <Text variant="strong" color="highlight">
          {table.verdict}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {getText('win.source', {
          percentage: formatPercentage(table.initialProbability),
        })}
      </Text>
    </>
  );
}

export const WinProbabilityCard = memo(function WinProbabilityCard({
  situation,
}: {
  situation: Situation;
}): ReactElement {
  const {table, setHammer} = useWinProbabilityViewModel(situation);
  return (
    <Card>
      <CardTitle
        title={getText('win.title')}
        caption={formatGameState(situation)}
      />
      {table && <ResultRows table={table} />}
      {situation.hammer === 'unknown' && (
        <SegmentedField<Hammer>
          label={getText('win.askHammer')}
          segments={createTeamSegments()}
          value={situation.hammer}
          onChange={setHammer}
        />
      )}
      {hasUntiedExtraEnd(situation) && (
        <Note text={getText('details.untiedExtraEnd')} />
      )}
    </Card>
  );
});
