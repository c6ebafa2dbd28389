import fc from 'fast-check';
import {situationActions, situationsReducer} from 'data/redux/situations';
import {validateRecord} from 'domain/recordSchemas';
import {
  boardOrCallEdit,
  detailsEdit,
  duplication,
} from '../../support/editArbitraries';
import {buildRecord} from '../../support/records';

const record = buildRecord({stones: [['red', 0, 0]]});
const situationId = record.situation.id;
const initialState = {[situationId]: record};

test('every record that the actions produce passes the loader', () => {
  const edit = fc.oneof(
    {arbitrary: boardOrCallEdit, weight: 10},
    detailsEdit,
    duplication,
  );

  fc.assert(
    fc.property(fc.array(edit, {maxLength: 120, size: 'max'}), edits => {
      const state = edits.reduce(
        (records, createAction) =>
          situationsReducer(
            records,
            createAction(Object.values(records).at(-1)!),
          ),
        initialState,
      );

      for (const editedRecord of Object.values(state)) {
        expect(
          validateRecord(JSON.parse(JSON.stringify(editedRecord))),
        ).toEqual(editedRecord);
      }
    }),
  );
});

test('an edit sets updatedAt', () => {
  jest.useFakeTimers({now: new Date('2027-02-03T04:05:06Z')});

  const state = situationsReducer(
    initialState,
    situationActions.clearStones(situationId),
  );

  expect(state[situationId].situation.updatedAt).toBe(
    '2027-02-03T04:05:06.000Z',
  );
});

test('an edit that changes nothing keeps the state', () => {
  const action = situationActions.updateDetails(situationId, {
    title: 'Untitled',
  });

  expect(situationsReducer(initialState, action)).toBe(initialState);
});

test('deleting a source changes only the link of its duplicate', () => {
  const duplicate = buildRecord({
    duplicatedFromId: situationId,
    stones: [['red', 1, 1]],
  });

  const state = situationsReducer(
    {...initialState, [duplicate.situation.id]: duplicate},
    situationActions.deleteSituation(situationId),
  );

  expect(Object.values(state)).toEqual([
    {...duplicate, situation: {...duplicate.situation, duplicatedFromId: null}},
  ]);
});
