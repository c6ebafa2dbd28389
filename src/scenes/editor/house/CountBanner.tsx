import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {CountHeadline} from 'components/CountHeadline';
import {useMeasuredSize} from 'components/hooks/useMeasuredSize';
import {Text} from 'components/Text';
import type {CountResult} from 'domain/count';
import type {Situation} from 'domain/types';
import {formatEndAndScore, formatHammer} from 'formatters/situation';
import {getText} from 'i18n';
import styles from './styles';

interface Props {
  situation: Situation;
  count: CountResult;
}

// The banner is clipped to the headline's height, so the items that a long
// headline pushes onto a second row are hidden and the board does not move.
export function CountBanner({situation, count}: Props): ReactElement {
  const [headlineSize, handleHeadlineLayout] = useMeasuredSize();
  return (
    <View style={[styles.banner, {height: headlineSize?.height}]}>
      <View style={styles.bannerItems}>
        <View style={styles.headline} onLayout={handleHeadlineLayout}>
          <CountHeadline count={count} />
        </View>
        <Text variant="label" color="muted">
          {formatEndAndScore(situation)}
        </Text>
        {situation.hammer !== 'unknown' && (
          <Badge
            accessible
            aria-label={formatHammer(situation)}
            stoneColor={situation.hammer}
            label={getText('fields.hammer')}
          />
        )}
      </View>
    </View>
  );
}
