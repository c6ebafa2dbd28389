// A plain 2 ms integration of the shot model, sharing no code with
// src/simulation. It is the tests' oracle and the benchmark's baseline.
import type {SheetStone} from 'domain/types';
import type {IceCoefficients} from 'simulation/physics/pathTable';
import type {Delivery} from 'simulation';

const STEP_SECONDS = 0.002;
const RADIUS = 0.145;

function createParticle(x: number, y: number) {
  return {
    x,
    y,
    speed: 0,
    heading: 0,
    spin: 0,
    timeScale: 1.33,
    isRemoved: y < -1.974,
  };
}

type Particle = ReturnType<typeof createParticle>;

function getVelocity({speed, heading}: Particle) {
  return {x: speed * Math.cos(heading), y: speed * Math.sin(heading)};
}

function stepParticle(
  particle: Particle,
  {frictionScale, curlGain}: IceCoefficients,
) {
  const {speed, timeScale} = particle;
  const scaledSpeed = speed / timeScale;
  const deceleration =
    timeScale *
    timeScale *
    frictionScale *
    9.80665 *
    (0.00200985 / (scaledSpeed + 0.06385782) + 0.00626286);
  const headingRate =
    (particle.spin < 0 ? -1 : 1) *
    timeScale *
    curlGain *
    Math.max(scaledSpeed, 0.5) ** -1.75;

  particle.speed = Math.max(0, speed - deceleration * STEP_SECONDS);
  const distance = ((speed + particle.speed) / 2) * STEP_SECONDS;
  const midpointHeading = particle.heading + (headingRate * STEP_SECONDS) / 2;
  particle.x += distance * Math.cos(midpointHeading);
  particle.y += distance * Math.sin(midpointHeading);
  particle.heading += headingRate * STEP_SECONDS;
  particle.isRemoved = Math.abs(particle.x) >= 2.23 || particle.y <= -1.974;
  if (particle.speed === 0) {
    particle.spin = 0;
    particle.timeScale = 1.33;
  }
}

/** Applies an impulse that was due `elapsedSeconds` ago. */
function applyImpulse(
  particle: Particle,
  impulseX: number,
  impulseY: number,
  elapsedSeconds: number,
) {
  const velocity = getVelocity(particle);
  particle.speed = Math.hypot(velocity.x + impulseX, velocity.y + impulseY);
  particle.heading = Math.atan2(velocity.y + impulseY, velocity.x + impulseX);
  particle.x += impulseX * elapsedSeconds;
  particle.y += impulseY * elapsedSeconds;
}

function collideParticles(first: Particle, second: Particle) {
  const velocityX = getVelocity(first).x - getVelocity(second).x;
  const velocityY = getVelocity(first).y - getVelocity(second).y;
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  const distance = Math.hypot(deltaX, deltaY);
  const closingSpeed = (velocityX * deltaX + velocityY * deltaY) / distance;
  if (closingSpeed <= 0) {
    return;
  }

  const elapsedSeconds = Math.min(
    STEP_SECONDS,
    (2 * RADIUS - distance) / closingSpeed,
  );
  const normalAngle = Math.atan2(
    deltaY + velocityY * elapsedSeconds,
    deltaX + velocityX * elapsedSeconds,
  );
  const normalX = Math.cos(normalAngle);
  const normalY = Math.sin(normalAngle);
  const normalImpulse = 0.95 * (velocityX * normalX + velocityY * normalY);
  const slipSpeed =
    velocityY * normalX -
    velocityX * normalY +
    RADIUS * (first.spin + second.spin);
  const tangentImpulse = Math.max(
    -normalImpulse,
    Math.min(normalImpulse, slipSpeed / (2 + 2 / 0.7)),
  );
  const impulseX = normalImpulse * normalX - tangentImpulse * normalY;
  const impulseY = normalImpulse * normalY + tangentImpulse * normalX;

  applyImpulse(first, -impulseX, -impulseY, elapsedSeconds);
  applyImpulse(second, impulseX, impulseY, elapsedSeconds);
  first.spin -= tangentImpulse / (0.7 * RADIUS);
  second.spin -= tangentImpulse / (0.7 * RADIUS);
}

export function simulateWithFixedStep(
  ice: IceCoefficients,
  stones: readonly SheetStone[],
  delivery: Delivery,
) {
  const shooter = createParticle(
    10.059 * Math.tan(delivery.releaseAngleRadians),
    28.346,
  );
  shooter.speed = delivery.releaseSpeed;
  shooter.heading = delivery.releaseAngleRadians - Math.PI / 2;
  shooter.spin = delivery.rotation === 'clockwise' ? -1.1 : 1.1;
  shooter.timeScale = 1;
  const particles = [...stones.map(({x, y}) => createParticle(x, y)), shooter];

  let hasContact = false;
  for (let isMoving = true; isMoving;) {
    isMoving = false;
    for (const particle of particles) {
      if (particle.speed === 0 || particle.isRemoved) {
        continue;
      }
      isMoving = true;
      stepParticle(particle, ice);
      for (const other of particles) {
        const deltaX = other.x - particle.x;
        const deltaY = other.y - particle.y;
        if (
          deltaX * deltaX + deltaY * deltaY < 4 * RADIUS * RADIUS &&
          other !== particle &&
          !other.isRemoved
        ) {
          hasContact = true;
          collideParticles(particle, other);
        }
      }
    }
  }

  const isShooterOut = shooter.isRemoved || (!hasContact && shooter.y >= 6.256);
  return {
    shooter: isShooterOut ? null : {x: shooter.x, y: shooter.y},
    stones: stones.flatMap((stone, index) => {
      const {x, y, isRemoved} = particles[index];
      return isRemoved ? [] : [{...stone, x, y}];
    }),
  };
}
