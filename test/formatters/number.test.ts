import {formatDecimal, roundToPercentages} from 'formatters/number';

test('rounds percentages so that they sum to 100', () => {
  expect(roundToPercentages([0.336, 0.335, 0.329])).toEqual([34, 33, 33]);
});

test.each([
  [-0.3, '−0.300'],
  [-0.0001, '0.000'],
])('formats %s as "%s"', (value, expectedText) => {
  expect(formatDecimal(value, 3)).toBe(expectedText);
});
