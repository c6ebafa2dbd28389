import {createObjective, previewMisses} from 'simulation';
import {buildRecord, type StoneTuple} from '../../support/records';
import {previewRedCall, type CallTuple} from '../../support/shots';

function listMisses(call: CallTuple, stones: StoneTuple[] = []) {
  return previewMisses(
    previewRedCall(call, {stones}),
    'competitive',
    createObjective(buildRecord().situation, 0, 'red'),
  );
}

test.each([
  ['in', 'heavy', 'y', -1],
  ['in', 'light', 'y', 1],
  ['in', 'wide', 'x', 1],
  ['in', 'narrow', 'x', -1],
  ['out', 'narrow', 'x', 1],
] as const)(
  'an %s-turn button draw thrown %s stops with the sign of %s equal to %s',
  (turn, kind, axis, expectedSign) => {
    const miss = listMisses(['draw', turn, 0, 0]).find(
      candidate => candidate.kind === kind,
    )!;

    expect(Math.sign(miss.shot.outcome.shooter![axis])).toBe(expectedSign);
  },
);

test.each([
  [0.8, 'light'],
  [-0.8, 'heavy'],
])(
  'against a counter, the costliest miss of a draw to y = %s is %s',
  (targetY, expectedKind) => {
    const misses = listMisses(
      ['draw', 'in', 0, targetY],
      [['yellow', -1.2, 0]],
    );

    expect(
      misses.filter(miss => miss.isCostliest).map(miss => miss.kind),
    ).toEqual([expectedKind]);
  },
);
