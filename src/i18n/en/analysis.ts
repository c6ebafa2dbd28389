export default {
  title: 'Analysis',
  open: 'Analyze',
  tab: {outcomes: 'Odds', misses: 'Misses', suggestions: 'Ideas'},
  needsShot:
    'There is no call with a target at this step. Ideas can suggest one.',
  play: 'Play',
  pause: 'Pause',
  previous: 'Previous rock',
  next: 'Next rock',
  callPosition: 'Call %{number} of %{total}',
  afterCall: 'After call %{number}',
  currentPosition: 'The house now',
  countAfter: 'After',
  countNow: 'Now',
  noTarget: 'This call has no target, so the sequence stops here.',
  previousViolation: 'Call %{number} broke a rule. %{explanation}',
  continue: 'Continue from here',
  continued: 'Saved as a new situation',
  endComplete: 'End complete',
  tooManyStones:
    'This position has more than %{max} stones of one color, so it cannot be saved.',
};
