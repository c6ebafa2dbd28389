import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Point} from 'domain/sheet';
import {getText} from 'i18n';
import {IconButton} from '../IconButton';
import styles from './styles';

export const NUDGE_DIRECTIONS = ['left', 'up', 'down', 'right'] as const;
export type NudgeDirection = (typeof NUDGE_DIRECTIONS)[number];

const UNIT_VECTORS: Record<NudgeDirection, Point> = {
  left: {x: -1, y: 0},
  up: {x: 0, y: 1},
  down: {x: 0, y: -1},
  right: {x: 1, y: 0},
};

export function nudgePosition(
  position: Point,
  direction: NudgeDirection,
  stepMeters: number,
): Point {
  const {x, y} = UNIT_VECTORS[direction];
  return {x: position.x + x * stepMeters, y: position.y + y * stepMeters};
}

export function NudgePad({
  onNudge,
}: {
  onNudge: (direction: NudgeDirection) => void;
}): ReactElement {
  return (
    <View style={styles.pad}>
      {NUDGE_DIRECTIONS.map(direction => (
        <IconButton
          key={direction}
          variant="filled"
          icon={`arrow-${direction}`}
          label={getText(`nudge.${direction}`)}
          style={styles.button}
          onPress={() => onNudge(direction)}
        />
      ))}
    </View>
  );
}
