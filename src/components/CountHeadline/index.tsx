import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {CountResult} from 'domain/count';
import {formatCount, formatLaterMeasure} from 'formatters/count';
import {ZERO_COUNT_ICONS} from '../Badge/CountBadge';
import {Icon} from '../Icon';
import {StoneGlyph} from '../Stone/StoneGlyph';
import {Text} from '../Text';
import styles from './styles';

const MAX_SEPARATE_GLYPH_COUNT = 2;

/** The count in large type, with one glyph for each point. */
export function CountHeadline({count}: {count: CountResult}): ReactElement {
  const {scoringColor} = count;
  if (scoringColor === 'measure' || scoringColor === 'none') {
    return (
      <View accessible role="status" style={styles.headline}>
        <Icon name={ZERO_COUNT_ICONS[scoringColor]} color="highlight" />
        <Text variant="heading">{formatCount(count)}</Text>
      </View>
    );
  }

  const laterMeasure = formatLaterMeasure(count);
  const glyphStyle =
    count.count > MAX_SEPARATE_GLYPH_COUNT
      ? styles.stackedGlyph
      : styles.separateGlyph;
  return (
    <View accessible role="status" style={styles.headline}>
      <View style={styles.glyphs}>
        {count.lyingStoneIds.map((_, index) => (
          <View key={index} style={index > 0 && glyphStyle}>
            <StoneGlyph color={scoringColor} />
          </View>
        ))}
      </View>
      <View style={styles.texts}>
        <Text variant="title">{formatCount(count)}</Text>
        {laterMeasure !== null && (
          <Text variant="label" color="highlight">
            {laterMeasure}
          </Text>
        )}
      </View>
    </View>
  );
}
