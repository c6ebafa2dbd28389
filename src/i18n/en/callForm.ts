export default {
  thrower: 'Thrower',
  turn: 'Turn',
  weight: 'Weight',
  target: 'Target (optional)',
  clearTarget: 'Remove target',
  targetHint: 'Tap the ice to aim. With a hitting weight, tap a stone.',
  earlierCallWithoutTarget:
    'Call %{number} has no target, so this is the position before it.',
  usePurpose: 'Use as purpose: %{purpose}',
  setTarget: 'Set a target',
  save: 'Save call',
  discardMessage: 'This call has not been saved.',
};
