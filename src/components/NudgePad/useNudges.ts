import type {Point} from 'domain/sheet';
import {getText} from 'i18n';
import type {IconName} from '../Icon';
import {useAxisSign} from '../SheetDiagram/orientation';

export const FINE_STEP_METERS = 0.05;

const SCREEN_DIRECTIONS = [
  {name: 'left', x: -1, y: 0},
  {name: 'up', x: 0, y: 1},
  {name: 'down', x: 0, y: -1},
  {name: 'right', x: 1, y: 0},
] as const;

export interface Nudge {
  icon: IconName;
  label: string;
  nextPosition: Point;
}

/** One step from `position` in each screen direction, in either board orientation. */
export function useNudges(position: Point, stepMeters: number): Nudge[] {
  const signedStep = useAxisSign() * stepMeters;
  return SCREEN_DIRECTIONS.map(({name, x, y}) => ({
    icon: `arrow-${name}`,
    label: getText(`nudge.${name}`),
    nextPosition: {
      x: position.x + x * signedStep,
      y: position.y + y * signedStep,
    },
  }));
}
