export default {
  editor: {
    tabList: 'Editor sections',
    tab: {house: 'House', calls: 'Calls', details: 'Details'},
    brief: 'Brief',
    compare: 'Compare with…',
    saved: 'Saved',
    saving: 'Saving…',
    notSaved: 'Not saved',
    undo: 'Undo',
    redo: 'Redo',
    editingCopy: 'You are now editing the copy',
  },
  house: {
    emptyHint:
      'Drag a stone from + Red or + Yellow onto the ice, or tap to add one.',
    remainingStones: {one: '1 stone left', other: '%{count} stones left'},
    zoomIn: 'Zoom to the house',
    zoomOut: 'Show the full sheet',
    flipTo: {
      skipView: 'Flip to the skip’s view',
      throwerView: 'Flip to the thrower’s view',
    },
    tooManyStones: 'More stones than thrown',
    protectedStones: {
      one: '1 protected stone',
      other: '%{count} protected stones',
    },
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
    outOfTurn: 'By the stone number, the next rock is the other team’s.',
    tooManyCalls: 'There are more calls than stones left in the end.',
  },
  details: {
    situation: 'Situation',
    scoreboard: 'Scoreboard',
    ice: 'Ice',
    unknownHammer: 'Unknown',
    gameLength: 'Game length',
    endCount: '%{number} ends',
    untiedExtraEnd:
      'An extra end follows a tie. Check the score and the game length.',
    discardMessage: '“%{label}” is too long, so its latest text is not saved.',
  },
};
