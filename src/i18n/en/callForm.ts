export default {
  thrower: 'Thrower',
  turn: 'Turn',
  weight: 'Weight',
  target: 'Target (optional)',
  clearTarget: 'Remove target',
  expand: 'Show up to the hog line',
  collapse: 'Show the house',
  setTarget: 'Set a target',
  save: 'Save call',
  discardMessage: 'This call has not been saved.',
};
