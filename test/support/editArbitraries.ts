import type {UnknownAction} from '@reduxjs/toolkit';
import fc from 'fast-check';
import {situationActions} from 'data/redux/situations';
import {createDefaultCall} from 'domain/calls';
import {validateText} from 'domain/fieldSchemas';
import {
  INTEGER_RANGES,
  MAX_TEXT_LENGTHS,
  type TextFieldName,
} from 'domain/limits';
import {clampToSheet} from 'domain/sheet';
import {
  HAMMERS,
  STONE_COLORS,
  WEIGHTS,
  type SituationRecord,
} from 'domain/types';

/** Creates an action for the record as it is when the edit runs. */
type Edit = (record: SituationRecord) => UnknownAction;

function createTextArbitrary(fieldName: TextFieldName) {
  return fc
    .string({
      unit: fc.constantFrom('a', 'É', ' ', '🥌', '"', '\\', '\n'),
      maxLength: MAX_TEXT_LENGTHS[fieldName],
      size: 'max',
    })
    .filter(text => validateText(fieldName, text) === null);
}

function getItemId(items: {id: string}[], index: number) {
  return items[index % items.length]?.id ?? 'missing';
}

const index = fc.nat(15);
const color = fc.constantFrom(...STONE_COLORS);
const coordinate = fc
  .double({min: -8, max: 8, noNaN: true})
  .map(value => value + 0);
const position = fc.record({x: coordinate, y: coordinate});

const callChanges = fc
  .record({
    weight: fc.constantFrom(...WEIGHTS),
    purpose: createTextArbitrary('purpose'),
    missToAvoid: createTextArbitrary('missToAvoid'),
    target: fc.option(position.map(clampToSheet)),
  })
  .map(({target, ...fields}) => ({
    ...fields,
    targetX: target?.x ?? null,
    targetY: target?.y ?? null,
  }));

const stoneAddition = fc.record({color, position}).map<Edit>(
  stone =>
    ({situation}) =>
      situationActions.addStone(situation.id, stone),
);
const callInsertion = callChanges.map<Edit>(
  changes => record =>
    situationActions.insertCall(record.situation.id, {
      details: {...createDefaultCall(record), ...changes},
      index: 0,
    }),
);

export const boardOrCallEdit = fc.oneof(
  {arbitrary: stoneAddition, weight: 12},
  {arbitrary: callInsertion, weight: 6},
  fc.tuple(index, position).map<Edit>(
    ([stoneIndex, nextPosition]) =>
      ({situation, stones}) =>
        situationActions.moveStone(situation.id, {
          stoneId: getItemId(stones, stoneIndex),
          position: nextPosition,
        }),
  ),
  index.map<Edit>(
    stoneIndex =>
      ({situation, stones}) =>
        situationActions.toggleCandidate(
          situation.id,
          getItemId(stones, stoneIndex),
        ),
  ),
  index.map<Edit>(
    stoneIndex =>
      ({situation, stones}) =>
        situationActions.deleteStone(
          situation.id,
          getItemId(stones, stoneIndex),
        ),
  ),
  fc.constant<Edit>(({situation}) =>
    situationActions.clearStones(situation.id),
  ),
  fc.tuple(index, callChanges).map<Edit>(
    ([callIndex, changes]) =>
      ({situation, calls}) =>
        situationActions.updateCall(situation.id, {
          callId: getItemId(calls, callIndex),
          changes,
        }),
  ),
  fc.record({fromIndex: fc.nat(4), toIndex: fc.nat(4)}).map<Edit>(
    indexes =>
      ({situation}) =>
        situationActions.moveCall(situation.id, indexes),
  ),
  index.map<Edit>(
    callIndex =>
      ({situation, calls}) =>
        situationActions.deleteCall(situation.id, getItemId(calls, callIndex)),
  ),
);

export const detailsEdit = fc
  .record({
    title: createTextArbitrary('title'),
    objective: createTextArbitrary('objective'),
    opponent: createTextArbitrary('opponent'),
    iceNote: createTextArbitrary('iceNote'),
    endNumber: fc.integer(INTEGER_RANGES.endNumber),
    ownScore: fc.integer(INTEGER_RANGES.ownScore),
    ownColor: color,
    hammer: fc.constantFrom(...HAMMERS),
  })
  .map<Edit>(
    changes =>
      ({situation}) =>
        situationActions.updateDetails(situation.id, changes),
  );

export const duplication = fc.constant<Edit>(
  situationActions.duplicateSituation,
);
