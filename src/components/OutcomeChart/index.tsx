import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import {formatShortCount} from 'formatters/count';
import {formatPercentage, roundToPercentages} from 'formatters/number';
import {getText} from 'i18n';
import type {OutcomeDistribution} from 'simulation';
import {colors} from 'theme';
import type {TaskState} from '../hooks/useSlicedTask';
import {Note} from '../Note';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';
import styles from './styles';

const SHADE_OPACITIES = [1, 0.74, 0.54, 0.4];
const MIN_SHOWN_VIOLATION_RATE = 0.005;

type Scores = OutcomeDistribution['scores'];

/** A team's most probable count has its full color, and the others are darker. */
function getSwatchStyle(score: Scores[number], scores: Scores): ViewStyle {
  const {scoringColor} = score;
  if (scoringColor === 'none' || scoringColor === 'measure') {
    return {
      backgroundColor: scoringColor === 'none' ? colors.granite : colors.text,
    };
  }
  const shadeIndex = scores.filter(
    other =>
      other.scoringColor === scoringColor &&
      other.probability > score.probability,
  ).length;
  return {
    backgroundColor: colors[scoringColor],
    opacity: SHADE_OPACITIES[shadeIndex % SHADE_OPACITIES.length],
  };
}

export function OutcomeChart({
  progress,
  result,
}: TaskState<OutcomeDistribution>): ReactElement {
  if (!result) {
    return (
      <ProgressBar label={getText('odds.computing')} fraction={progress} />
    );
  }
  const percentages = roundToPercentages(
    result.scores.map(score => score.probability),
  );
  const entries = result.scores
    .map((score, index) => ({
      ...score,
      label: formatShortCount(score),
      percentage: percentages[index],
    }))
    .filter(entry => entry.percentage > 0);

  return (
    <View testID="outcome-chart" style={styles.chart}>
      <View aria-hidden style={styles.bar}>
        {entries.map(entry => (
          <View
            key={entry.label}
            style={[getSwatchStyle(entry, entries), {flex: entry.percentage}]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {entries.map(entry => (
          <View key={entry.label} style={styles.legendItem}>
            <View style={[styles.swatch, getSwatchStyle(entry, entries)]} />
            <Text variant="label">{`${entry.label} · ${formatPercentage(entry.percentage / 100)}`}</Text>
          </View>
        ))}
      </View>
      {!result.isCallFaulty && (
        <Text variant="strong" color="highlight">
          {getText('odds.successRate', {
            percentage: formatPercentage(result.successRate),
          })}
        </Text>
      )}
      {result.violationRate >= MIN_SHOWN_VIOLATION_RATE && (
        <Note
          text={getText('odds.violationRate', {
            percentage: formatPercentage(result.violationRate),
          })}
        />
      )}
    </View>
  );
}
