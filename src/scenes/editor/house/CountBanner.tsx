import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {CountHeadline} from 'components/CountHeadline';
import {useMeasuredSize} from 'components/hooks/useMeasuredSize';
import {Text} from 'components/Text';
import type {CountResult} from 'domain/count';
import type {SituationRecord} from 'domain/types';
import {formatEndAndScore, formatHammer} from 'formatters/situation';
import {getText} from 'i18n';
import {useLiveCount} from './board/useLiveCount';
import type {StoneDrag} from './board/useStoneDrag';
import styles from './styles';

interface Props {
  record: SituationRecord;
  count: CountResult;
  drag: StoneDrag;
}

// The banner is clipped to the headline's height, so the items that a long
// headline pushes onto a second row are hidden and the board does not move.
export function CountBanner({record, count, drag}: Props): ReactElement {
  const {situation, stones} = record;
  const liveCount = useLiveCount(stones, drag.dragState);
  const [headlineSize, handleHeadlineLayout] = useMeasuredSize();
  return (
    <View style={[styles.banner, {height: headlineSize?.height}]}>
      <View style={styles.bannerItems}>
        <View style={styles.headline} onLayout={handleHeadlineLayout}>
          <CountHeadline count={liveCount ?? count} />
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
