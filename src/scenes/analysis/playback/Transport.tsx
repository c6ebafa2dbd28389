import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CountBadge} from 'components/Badge/CountBadge';
import {useAnnouncement} from 'components/hooks/useAnnouncement';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {calculateScore} from 'domain/count';
import {isEndComplete} from 'domain/game';
import type {SituationRecord} from 'domain/types';
import {formatCallName} from 'formatters/call';
import {formatCount} from 'formatters/count';
import {joinParts} from 'formatters/text';
import {getText} from 'i18n';
import {useScreenLayout} from 'theme';
import styles from './styles';
import type {Playback} from './usePlayback';

interface Props {
  record: SituationRecord;
  playback: Playback;
}

function describeStep(
  {situation, calls}: SituationRecord,
  {stepIndex, variation}: Playback,
): {title: string; caption: string} {
  if (variation) {
    return {
      title: formatCallName(variation.shot.request),
      caption: variation.label,
    };
  }
  const call = isEndComplete(situation, stepIndex)
    ? undefined
    : calls.at(stepIndex);
  if (call) {
    return {
      title: formatCallName(call),
      caption: getText('analysis.callPosition', {
        number: stepIndex + 1,
        total: calls.length,
      }),
    };
  }
  return stepIndex === 0
    ? {
        title: getText('analysis.currentPosition'),
        caption: getText('call.none'),
      }
    : {
        title: getText('analysis.afterCall', {number: stepIndex}),
        caption: getText('shot.estimate'),
      };
}

export function Transport({record, playback}: Props): ReactElement {
  const {shot, isPlaying} = playback;
  const {isNarrow} = useScreenLayout();
  const {title, caption} = describeStep(record, playback);
  const count = calculateScore(shot?.outcome.stones ?? playback.stones);
  const countCaption = getText(
    shot ? 'analysis.countAfter' : 'analysis.countNow',
  );
  useAnnouncement(
    joinParts([title, caption, `${countCaption} ${formatCount(count)}`], ', '),
  );

  const description = (
    <View
      accessible
      style={isNarrow ? styles.descriptionRow : styles.descriptionColumn}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </View>
  );

  return (
    <View style={styles.transport}>
      <View style={styles.buttons}>
        <IconButton
          variant="filled"
          icon="skip-previous"
          label={getText('analysis.previous')}
          disabled={!playback.canStepBack}
          onPress={playback.stepBack}
        />
        <IconButton
          variant="accent"
          icon={isPlaying ? 'pause' : 'play'}
          label={getText(isPlaying ? 'analysis.pause' : 'analysis.play')}
          disabled={!playback.canPlay}
          onPress={playback.togglePlaying}
        />
        <IconButton
          variant="filled"
          icon="skip-next"
          label={getText('analysis.next')}
          disabled={!shot}
          onPress={playback.stepForward}
        />
      </View>
      {!isNarrow && description}
      <View
        accessible
        testID="step-count"
        style={isNarrow ? styles.countRow : styles.countColumn}>
        <Text variant="caption" color="muted">
          {countCaption}
        </Text>
        <CountBadge count={count} />
      </View>
      {isNarrow && description}
    </View>
  );
}
