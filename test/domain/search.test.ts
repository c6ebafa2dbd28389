import {filterRecords} from 'domain/search';
import {buildRecord} from '../support/records';

const records = [
  buildRecord({title: 'Steal (alt)', opponent: 'Équipe Rivière'}),
  buildRecord({title: 'Blank', opponent: 'St. John’s'}),
];

test.each([
  ['', ['Steal (alt)', 'Blank']],
  ['  STEAL ', ['Steal (alt)']],
  ['riviere', ['Steal (alt)']],
  ["john's", ['Blank']],
  ['equipe steal', ['Steal (alt)']],
  ['(', ['Steal (alt)']],
  ['peel', []],
])('the query "%s" matches %j', (query, expectedTitles) => {
  expect(
    filterRecords(records, query).map(({situation}) => situation.title),
  ).toEqual(expectedTitles);
});
