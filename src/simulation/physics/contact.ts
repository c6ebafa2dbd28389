import {clampValue, STONE_RADIUS} from 'domain/sheet';
import type {Body} from './body';

const RESTITUTION = 0.9;
/** The moment of inertia divided by mass × radius². */
const INERTIA_RATIO = 0.7;
const MAX_FRICTION_RATIO = 1;
/** Separates stones that barely touch, so that a cluster stops colliding. */
const MIN_IMPULSE_METERS_PER_SECOND = 0.001;

/** Applies the impulses, per unit mass, between two touching bodies. */
export function resolveContact(first: Body, second: Body): void {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  const normalX = deltaX / distance;
  const normalY = deltaY / distance;

  const relativeVelocityX = first.velocityX - second.velocityX;
  const relativeVelocityY = first.velocityY - second.velocityY;
  const closingSpeed =
    relativeVelocityX * normalX + relativeVelocityY * normalY;
  const slipSpeed =
    relativeVelocityY * normalX -
    relativeVelocityX * normalY +
    STONE_RADIUS * (first.angularVelocity + second.angularVelocity);

  const normalImpulse = Math.max(
    ((1 + RESTITUTION) * closingSpeed) / 2,
    MIN_IMPULSE_METERS_PER_SECOND,
  );
  const maxTangentImpulse = MAX_FRICTION_RATIO * normalImpulse;
  const tangentImpulse = clampValue(
    slipSpeed / (2 + 2 / INERTIA_RATIO),
    -maxTangentImpulse,
    maxTangentImpulse,
  );

  const impulseX = normalImpulse * normalX - tangentImpulse * normalY;
  const impulseY = normalImpulse * normalY + tangentImpulse * normalX;
  const spinChange = tangentImpulse / (INERTIA_RATIO * STONE_RADIUS);
  first.velocityX -= impulseX;
  first.velocityY -= impulseY;
  first.angularVelocity -= spinChange;
  second.velocityX += impulseX;
  second.velocityY += impulseY;
  second.angularVelocity -= spinChange;
}
