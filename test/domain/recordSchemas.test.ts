import {validateRecord} from 'domain/recordSchemas';
import minimalRecord from '../fixtures/minimalRecord.json';
import {buildRecord, type RecordOptions} from '../support/records';

test('accepts a record with only the required fields', () => {
  expect(validateRecord(minimalRecord)).toMatchObject(minimalRecord);
});

test('accepts overlapping stones', () => {
  const record = buildRecord({
    stones: [
      ['red', 0, 0],
      ['yellow', 0, 0.1],
    ],
  });

  expect(validateRecord(record)).toEqual(record);
});

test.each<[string, RecordOptions]>([
  ['an id that is a path', {id: '../settings'}],
  ['a blank title', {title: ' '}],
  ['end 13', {endNumber: 13}],
  ['a score that is a string', {ownScore: '3' as never}],
  ['February 30', {updatedAt: '2026-02-30T00:00:00.000Z'}],
  ['a stone off the sheet', {stones: [['red', 2.3, 0]]}],
  ['nine red stones', {stones: Array(9).fill(['red', 0, 0])}],
  ['a target with one coordinate', {calls: [{targetX: 1}]}],
  ['a newer schemaVersion', {schemaVersion: 2}],
])('rejects %s', (_description, options) => {
  expect(validateRecord(buildRecord(options))).toBeNull();
});

test('rejects a stone of another situation', () => {
  expect(
    validateRecord({...buildRecord(), stones: minimalRecord.stones}),
  ).toBeNull();
});

test('converts a timestamp with an offset to UTC', () => {
  const record = validateRecord(
    buildRecord({updatedAt: '2027-01-08T09:00:00-05:00'}),
  );

  expect(record?.situation.updatedAt).toBe('2027-01-08T14:00:00.000Z');
});

test('keeps a field that it does not know', () => {
  const record = {
    ...minimalRecord,
    situation: {...minimalRecord.situation, sheetName: 'B'},
  };

  expect(validateRecord(record)).toMatchObject(record);
});
