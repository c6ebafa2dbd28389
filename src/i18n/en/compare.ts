export default {
  title: 'Compare',
  change: 'Change',
  open: 'Open',
  openTitle: 'Open %{title}',
  showAll: 'Show all situations',
  relation: {
    source: 'Original',
    duplicate: 'Alternative',
    sibling: 'Same original',
    sameTitle: 'Same title',
  },
  emptyTitle: 'Nothing to compare yet',
  emptyMessage:
    'Duplicate this situation, change a stone or a call in the copy, then compare the two.',
  momentSwitch: 'Position shown',
  moment: {now: 'Now', afterNextRock: 'After next rock'},
  noTarget: 'No target, so it cannot be played.',
  identical: 'The boards are identical',
  differences: {one: '1 stone differs', other: '%{count} stones differ'},
};
