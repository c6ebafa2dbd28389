import {formatRelativeTime} from 'formatters/date';

test.each([
  ['2027-01-08T15:00:10', 'Just now'],
  ['2027-01-08T14:58:00', '2 min ago'],
  ['2027-01-08T01:00:00', '14 h ago'],
  ['2027-01-07T23:00:00', 'Yesterday'],
  ['2027-01-04T12:00:00', 'Jan 4'],
  ['2026-12-12T12:00:00', 'Dec 12, 2026'],
  ['2027-03-01T12:00:00', 'Mar 1'],
])('at 15:00 on 2027-01-08, formats %s as "%s"', (localTime, expectedText) => {
  const currentTime = new Date('2027-01-08T15:00:00').getTime();

  expect(
    formatRelativeTime(new Date(localTime).toISOString(), currentTime),
  ).toBe(expectedText);
});
