import {isTouchingRing} from 'domain/sheet';
import type {SkillLevel} from 'domain/types';
import {sampleOutcomes, type ShotPreview} from 'simulation';
import {applyError, getErrorSample} from 'simulation/analysis/deliveryError';
import {playShot, type ShotOutcome} from 'simulation/shots/shot';
import {previewRedCall} from '../../support/shots';
import {runTask} from '../../support/tasks';

const draw = previewRedCall(['draw', 'in', 0, 0]);
const takeout = previewRedCall(['hit', 'in', 0, 0], {
  stones: [['yellow', 0, 0]],
});

function measureRate(
  {setup, delivery}: ShotPreview,
  skillLevel: SkillLevel,
  isMade: (outcome: ShotOutcome) => boolean,
) {
  const outcomes = Array.from({length: 1000}, (_, index) =>
    playShot(setup, applyError(delivery, getErrorSample(index), skillLevel)),
  );
  return outcomes.filter(isMade).length / 1000;
}

test.each([
  ['club', 0.803],
  ['competitive', 0.984],
  ['elite', 1],
] as const)(
  'a %s draw touches the eight-foot at a rate of %s',
  (skillLevel, expectedRate) => {
    const rate = measureRate(
      draw,
      skillLevel,
      ({shooter}) => shooter !== null && isTouchingRing(shooter, 1.219),
    );

    expect(Math.abs(rate - expectedRate)).toBeLessThan(0.015);
  },
);

test.each([
  ['club', 0.576],
  ['competitive', 0.801],
  ['elite', 0.933],
] as const)(
  'a %s open takeout is made at a rate of %s',
  (skillLevel, expectedRate) => {
    const rate = measureRate(takeout, skillLevel, ({stones}) =>
      stones.every(stone => stone.color === 'red'),
    );

    expect(Math.abs(rate - expectedRate)).toBeLessThan(0.015);
  },
);

test.each([
  ['club', 0.324],
  ['competitive', 0.495],
  ['elite', 0.657],
] as const)(
  'a %s hit and stay comes off as called at a rate of %s',
  (skillLevel, expectedRate) => {
    const {successRate} = runTask(sampleOutcomes(takeout, skillLevel));

    expect(Math.abs(successRate - expectedRate)).toBeLessThan(0.015);
  },
);

test('a draw that counts but stops over 0.6 m from its target is not as called', () => {
  const {scores, successRate} = runTask(sampleOutcomes(draw, 'club'));

  expect(scores[0].probability).toBeGreaterThan(0.9);
  expect(successRate).toBeLessThan(0.45);
});

test('one call always gives one distribution', () => {
  expect(runTask(sampleOutcomes(takeout, 'club'))).toEqual(
    runTask(sampleOutcomes(takeout, 'club')),
  );
});

test('guard rules apply to each sample', () => {
  const hitPastGuard = previewRedCall(['hit', 'in', 0, 0], {
    nextStoneNumber: 4,
    stones: [
      ['yellow', 0, 0],
      ['yellow', -0.35, 3],
    ],
  });

  const {violationRate} = runTask(sampleOutcomes(hitPastGuard, 'club'));

  expect(hitPastGuard.outcome.violatedRule).toBeNull();
  expect(violationRate).toBeGreaterThan(0.05);
});
