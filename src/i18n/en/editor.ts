export default {
  editor: {
    tabList: 'Editor sections',
    tab: {house: 'House', calls: 'Calls', details: 'Details'},
    brief: 'Brief',
    compare: 'Compare with…',
    saved: 'Saved',
    saving: 'Saving…',
    notSaved: 'Not saved',
    editingCopy: 'You are now editing the copy',
  },
  house: {
    emptyHint: 'Tap + Red or + Yellow, then drag the stone into place.',
    clear: 'Clear board',
    clearTitle: 'Clear the board?',
    clearMessage: 'Every stone comes off the sheet. Your calls stay.',
    select: 'Select',
    markCandidate: 'Shot rock candidate',
    unmarkCandidate: 'Remove candidate mark',
    offCenter: 'Off center',
    fromTee: 'From tee',
    invalidCoordinate: 'Enter a number',
  },
  calls: {
    emptyMessage:
      'Plan the next rock and the ones after it: turn, weight, purpose and the miss to avoid.',
    options: 'Options for call %{number}',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
  },
  details: {
    situation: 'Situation',
    scoreboard: 'Scoreboard',
    ice: 'Ice',
    unknownHammer: 'Unknown',
    discardMessage: '“%{label}” is too long, so its latest text is not saved.',
  },
};
