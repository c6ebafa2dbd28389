import {formatBroom} from 'formatters/shot';

test.each([
  [0.05, 'Broom on the center line'],
  [-0.2, 'Broom at the edge of the button, left'],
  [0.33, 'Broom in the middle of the four-foot, right'],
  [1.2, 'Broom at the edge of the eight-foot, right'],
  [-1.9, 'Broom at the edge of the twelve-foot, left'],
  [2.24, 'Broom 40 cm outside the twelve-foot, right'],
])('formats a broom at x = %s as "%s"', (broomX, expectedText) => {
  expect(formatBroom(broomX)).toBe(expectedText);
});
