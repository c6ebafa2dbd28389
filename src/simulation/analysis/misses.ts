import {calculateScore} from 'domain/count';
import {getDistance, SHEET_HALF_WIDTH} from 'domain/sheet';
import type {SkillLevel} from 'domain/types';
import type {Delivery} from '../physics/types';
import {previewShot, type ShotPreview} from '../shots/preview';
import {playShot} from '../shots/shot';
import {applyError} from './deliveryError';
import type {Objective} from './objective';

/** In standard deviations: the mean of the errors beyond one. */
const TYPICAL_ERROR = 1.5;
const TIE_BREAK_ERRORS = [0.5, 1, 2, 2.5, 3];

/** `angle` is toward the curl. */
const MISS_DIRECTIONS = [
  {kind: 'heavy', speed: 1, angle: 0},
  {kind: 'light', speed: -1, angle: 0},
  {kind: 'wide', speed: 0, angle: -1},
  {kind: 'narrow', speed: 0, angle: 1},
] as const;

export interface Miss {
  kind: (typeof MISS_DIRECTIONS)[number]['kind'];
  shot: ShotPreview;
  isCostliest: boolean;
}

/**
 * The costliest miss leaves the worst score. A tie goes to the one that is worse
 * at other sizes of error, then to the one whose shooter ends furthest from the call's.
 */
export function previewMisses(
  calledShot: ShotPreview,
  skillLevel: SkillLevel,
  objective: Objective,
): Miss[] {
  const {setup, request, delivery} = calledShot;
  const calledPosition =
    calledShot.outcome.shooter ?? calledShot.markerPosition;
  const curlSign = delivery.rotation === 'counterclockwise' ? 1 : -1;

  const misses = MISS_DIRECTIONS.map(({kind, speed, angle}) => {
    const getDelivery = (size: number): Delivery =>
      applyError(
        delivery,
        {speed: size * speed, angle: size * angle * curlSign},
        skillLevel,
      );
    const getValue = (size: number): number =>
      objective(calculateScore(playShot(setup, getDelivery(size)).stones));
    const shot = previewShot(setup, request, {
      ...delivery,
      ...getDelivery(TYPICAL_ERROR),
    });
    const {shooter} = shot.outcome;
    return {
      kind,
      shot: {...shot, markerPosition: calledShot.markerPosition},
      value: getValue(TYPICAL_ERROR),
      tieBreakValue: TIE_BREAK_ERRORS.reduce(
        (sum, size) => sum + getValue(size),
        0,
      ),
      distance: shooter
        ? getDistance(shooter, calledPosition)
        : SHEET_HALF_WIDTH,
    };
  });

  const [costliest] = [...misses].sort(
    (first, second) =>
      first.value - second.value ||
      first.tieBreakValue - second.tieBreakValue ||
      second.distance - first.distance,
  );
  return misses.map(({kind, shot}) => ({
    kind,
    shot,
    isCostliest: kind === costliest.kind,
  }));
}
