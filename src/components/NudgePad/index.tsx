import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Point} from 'domain/sheet';
import {useStableCallback} from '../hooks/useStableCallback';
import {IconButton} from '../IconButton';
import styles from './styles';
import {useNudges, type Nudge} from './useNudges';

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 100;

/** `isRepeat` is true for each step of a held button after its first. */
type NudgeHandler = (position: Point, isRepeat: boolean) => void;

function NudgeButton({
  nudge,
  onNudge,
}: {
  nudge: Nudge;
  onNudge: NudgeHandler;
}): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const applyNudge = useStableCallback((isRepeat: boolean) =>
    onNudge(nudge.nextPosition, isRepeat),
  );

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const timer = setInterval(() => applyNudge(true), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [applyNudge, isHeld]);

  return (
    <IconButton
      variant="filled"
      icon={nudge.icon}
      label={nudge.label}
      style={styles.button}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => applyNudge(false)}
      onLongPress={() => {
        applyNudge(false);
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

interface Props {
  position: Point;
  stepMeters: number;
  onNudge: NudgeHandler;
}

export function NudgePad({position, stepMeters, onNudge}: Props): ReactElement {
  const nudges = useNudges(position, stepMeters);
  return (
    <View style={styles.pad}>
      {nudges.map(nudge => (
        <NudgeButton key={nudge.icon} nudge={nudge} onNudge={onNudge} />
      ))}
    </View>
  );
}
