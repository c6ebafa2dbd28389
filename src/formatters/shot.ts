import {isHittingWeight} from 'domain/calls';
import {RING_RADII, STONE_DIAMETER} from 'domain/sheet';
import type {SkillLevel} from 'domain/types';
import {getText} from 'i18n';
import type {AimedDelivery, ShotPreview} from 'simulation';
import {formatPercentage, formatSeconds} from './number';
import {joinParts} from './text';

const {button, fourFoot, eightFoot, twelveFoot} = RING_RADII;

/** Distances from the center line, along the tee line. */
const LANDMARKS = [
  {name: 'centerLine', x: 0},
  {name: 'buttonEdge', x: button},
  {name: 'fourFootMiddle', x: (button + fourFoot) / 2},
  {name: 'fourFootEdge', x: fourFoot},
  {name: 'eightFootMiddle', x: (fourFoot + eightFoot) / 2},
  {name: 'eightFootEdge', x: eightFoot},
  {name: 'twelveFootMiddle', x: (eightFoot + twelveFoot) / 2},
  {name: 'twelveFootEdge', x: twelveFoot},
] as const;

/** Beyond this distance outside the house, the broom is given in centimeters. */
const MAX_LANDMARK_ERROR_METERS = 0.15;
const MIN_NOSE_HIT_THICKNESS = 0.95;

function formatSide(offsetX: number): string {
  return getText(offsetX < 0 ? 'side.left' : 'side.right');
}

export function formatBroom(broomX: number): string {
  const distance = Math.abs(broomX);
  const side = formatSide(broomX);
  if (distance > twelveFoot + MAX_LANDMARK_ERROR_METERS) {
    return getText('broom.outside', {
      side,
      centimeters: 10 * Math.round(10 * (distance - twelveFoot)),
    });
  }
  const landmark = LANDMARKS.reduce((nearest, candidate) =>
    Math.abs(candidate.x - distance) < Math.abs(nearest.x - distance)
      ? candidate
      : nearest,
  );
  return getText(`broom.${landmark.name}`, {side});
}

export function formatDelivery({
  broomX,
  hogToHogSeconds,
}: AimedDelivery): string {
  return joinParts([
    formatBroom(broomX),
    getText('shot.hogToHog', {time: formatSeconds(hogToHogSeconds)}),
  ]);
}

/** Null when the shot does what its call asks. */
export function formatShotWarning({
  outcome,
  warning,
}: ShotPreview): string | null {
  if (outcome.violatedRule) {
    return getText(`shot.violation.${outcome.violatedRule}`);
  }
  return warning && getText(`shot.warning.${warning}`);
}

/** How much of the intended stone a hit covers, and whether the shooter stays. Null for other shots. */
export function formatHit({
  request,
  firstContact,
  warning,
  outcome,
}: ShotPreview): string | null {
  if (
    !firstContact ||
    warning ||
    outcome.violatedRule ||
    !isHittingWeight(request.weight)
  ) {
    return null;
  }
  const {lateralOffset} = firstContact;
  const thickness = 1 - Math.abs(lateralOffset) / STONE_DIAMETER;
  return joinParts([
    thickness >= MIN_NOSE_HIT_THICKNESS
      ? getText('shot.noseHit')
      : getText('shot.thickness', {
          percentage: formatPercentage(thickness),
          side: formatSide(lateralOffset),
        }),
    outcome.shooter ? null : getText('shot.shooterLeaves'),
  ]);
}

export function formatEstimateCaption(skillLevel: SkillLevel): string {
  return getText('skill.estimate', {
    level: getText(`skill.level.${skillLevel}`),
  });
}
