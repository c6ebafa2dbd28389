import {formatZone} from 'formatters/stone';

test.each([
  [0, 0.297, 'Top button'],
  [0, 0.298, 'Top four-foot'],
  [0, -0.755, 'Back four-foot'],
  [0, -0.756, 'Back eight-foot'],
  [0, 1.364, 'Top eight-foot'],
  [0, 1.365, 'Top twelve-foot'],
  [0, 1.829, 'Top twelve-foot'],
  [0, 1.83, 'Top biter'],
  [0, -1.974, 'Back biter'],
  [0, -1.975, 'Out of play'],
  [0, 1.975, 'Tight center guard'],
  [0.79, 3.352, 'Tight center guard'],
  [-0.791, 3.353, 'Halfway corner guard'],
  [0, 4.876, 'Halfway center guard'],
  [0, 4.877, 'Long center guard'],
  [2.1, 0, 'Beside the house'],
])('names (%s, %s) "%s"', (x, y, expectedName) => {
  expect(formatZone({x, y})).toBe(expectedName);
});
