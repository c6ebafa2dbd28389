import {parseCoordinate, parseInteger, validateText} from 'domain/fieldSchemas';

test.each([
  ['title', '', 'empty'],
  ['title', '   ', 'empty'],
  ['title', 'a'.repeat(80), null],
  ['title', 'a'.repeat(81), 'tooLong'],
  ['purpose', ' ', 'empty'],
  ['opponent', '', null],
] as const)(
  'validateText(%s, "%s") returns %s',
  (fieldName, text, expectedError) => {
    expect(validateText(fieldName, text)).toBe(expectedError);
  },
);

test.each([
  ['7', 7],
  [' 07 ', 7],
  ['30', 30],
  ['31', null],
  ['-1', null],
  ['1.5', null],
  ['', null],
  ['x', null],
])('parseInteger reads the score "%s" as %s', (text, expected) => {
  expect(parseInteger('ownScore', text)).toBe(expected);
});

test.each([
  ['0.3005', 0.3005],
  ['0,5', 0.5],
  ['-0.8', -0.8],
  ['−0,803', -0.803],
  ['– 1', -1],
  [' .5 ', 0.5],
  ['+1.', 1],
  ['', null],
  ['1.2.3', null],
  ['Infinity', null],
])('parseCoordinate reads "%s" as %s', (text, expected) => {
  expect(parseCoordinate(text)).toBe(expected);
});
