import type {SkillLevel} from 'domain/types';
import type {Delivery} from '../physics/types';

/** Effective values, after sweeping. */
const STANDARD_DEVIATIONS: Record<
  SkillLevel,
  {speedFraction: number; angleRadians: number}
> = {
  club: {speedFraction: 0.0166, angleRadians: 0.008},
  competitive: {speedFraction: 0.009, angleRadians: 0.005},
  elite: {speedFraction: 0.0041, angleRadians: 0.0035},
};

// Multiples of an irrational step, modulo 1, spread evenly at every sample count.
const SAMPLE_SEED = 0.5;
const SPEED_STEP = Math.SQRT2 - 1;
const ANGLE_STEP = (Math.sqrt(5) - 1) / 2;

/** In standard deviations. */
export interface DeliveryError {
  speed: number;
  angle: number;
}

/** Approximates the standard normal quantile with Tukey's lambda distribution. */
function getNormalQuantile(probability: number): number {
  return 4.91 * (probability ** 0.14 - (1 - probability) ** 0.14);
}

const errorSamples: DeliveryError[] = [];

/** The same low-discrepancy sequence for every shot, so that shots are compared on equal errors. */
export function getErrorSample(sampleIndex: number): DeliveryError {
  errorSamples[sampleIndex] ??= {
    speed: getNormalQuantile(
      (SAMPLE_SEED + (sampleIndex + 1) * SPEED_STEP) % 1,
    ),
    angle: getNormalQuantile(
      (SAMPLE_SEED + (sampleIndex + 1) * ANGLE_STEP) % 1,
    ),
  };
  return errorSamples[sampleIndex];
}

export function applyError(
  delivery: Delivery,
  error: DeliveryError,
  skillLevel: SkillLevel,
): Delivery {
  const {speedFraction, angleRadians} = STANDARD_DEVIATIONS[skillLevel];
  return {
    releaseSpeed: delivery.releaseSpeed * (1 + speedFraction * error.speed),
    releaseAngleRadians:
      delivery.releaseAngleRadians + angleRadians * error.angle,
    rotation: delivery.rotation,
  };
}
