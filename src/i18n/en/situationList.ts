export default {
  title: 'Strategy Book',
  search: 'Search title or opponent',
  clearSearch: 'Clear search',
  newSituation: 'New situation',
  defaultTitle: 'Situation %{date}',
  game: 'Game',
  powerPlay: 'Power play',
  formation: {
    center: 'No, center',
    powerPlayLeft: 'Left',
    powerPlayRight: 'Right',
  },
  create: 'Create',
  emptyTitle: 'No situations yet',
  emptyMessage: 'Rebuild an end, call the next rocks and brief your team.',
  noResultsTitle: 'No matches',
  noResultsMessage: 'Try another title or opponent.',
  acknowledgeNotice: 'Understood',
  unreadable: {
    one: '1 situation could not be read',
    other: '%{count} situations could not be read',
  },
  restored: {
    one: '1 situation was restored from an earlier save',
    other: '%{count} situations were restored from an earlier save',
  },
};
