import {HOG_LINE_Y, STONE_DIAMETER, type Point} from 'domain/sheet';
import type {SheetStone, StoneColor} from 'domain/types';
import {advanceBody, type Body} from '../physics/body';
import type {Delivery} from '../physics/types';
import {playShot, type ShotOutcome, type ShotSetup} from './shot';

/** The shooter's track begins just before it reaches the hog line. */
const TRACK_START_Y = HOG_LINE_Y + STONE_DIAMETER;

export interface Keyframe extends Point {
  /** Seconds since the release. */
  time: number;
}

/** The motion of one stone. */
export interface Track {
  stoneId: string;
  color: StoneColor;
  keyframes: Keyframe[];
  leavesSheet: boolean;
  /** The stone that first set this one moving. */
  strikerId: string | undefined;
}

interface FirstContact {
  stone: SheetStone;
  shooterPosition: Keyframe;
  /** From the stone to the shooter's line of travel: 0 on the nose, positive to the skip's right. */
  lateralOffset: number;
}

export interface ShotTrace {
  outcome: ShotOutcome;
  /** One for each stone that moved, the shooter first. */
  tracks: Track[];
  firstContact: FirstContact | null;
}

function describeContact(shooter: Body, stone: SheetStone): FirstContact {
  const {x, y, velocityX, velocityY, eventTime} = shooter;
  const lateralOffset =
    ((y - stone.y) * velocityX - (x - stone.x) * velocityY) /
    Math.hypot(velocityX, velocityY);
  return {stone, shooterPosition: {time: eventTime, x, y}, lateralOffset};
}

/** Plays a shot and records the paths of its stones, with a keyframe at each event and between. */
export function traceShot(
  setup: ShotSetup,
  delivery: Delivery,
  keyframeIntervalSeconds = 0.25,
): ShotTrace {
  const identities = [
    {id: setup.shooterId, color: setup.thrower},
    ...setup.stones,
  ];
  const keyframeLists = identities.map((): Keyframe[] => []);
  let finalBodies: Body[] = [];
  let firstContact: FirstContact | null = null;
  let previousEventTime = 0;

  function sampleKeyframe(body: Body, time: number): Keyframe {
    advanceBody(setup.iceModel.rows, body, time);
    return {time, x: body.x, y: body.y};
  }

  const outcome = playShot(
    setup,
    delivery,
    ({eventTime, contactBody}, bodies) => {
      bodies.forEach((body, index) => {
        if (body.trajectory) {
          for (
            let time = previousEventTime;
            time < eventTime;
            time += keyframeIntervalSeconds
          ) {
            keyframeLists[index].push(sampleKeyframe(body, time));
          }
          keyframeLists[index].push(sampleKeyframe(body, eventTime));
        }
      });
      if (contactBody) {
        firstContact ??= describeContact(
          bodies[0],
          setup.stones[bodies.indexOf(contactBody) - 1],
        );
      }
      previousEventTime = eventTime;
      finalBodies = bodies;
    },
  );

  const entryIndex = keyframeLists[0].findIndex(({y}) => y < TRACK_START_Y);
  // A shooter that never comes into view keeps its last two keyframes.
  keyframeLists[0] = keyframeLists[0].slice(
    entryIndex === -1 ? -2 : entryIndex - 1,
  );

  const tracks = finalBodies.map((body, index) => ({
    stoneId: identities[index].id,
    color: identities[index].color,
    keyframes: keyframeLists[index],
    leavesSheet: body.isRemoved,
    strikerId: body.striker
      ? identities[finalBodies.indexOf(body.striker)].id
      : undefined,
  }));
  return {
    outcome,
    firstContact,
    tracks: tracks.filter(track => track.keyframes.length > 0),
  };
}
