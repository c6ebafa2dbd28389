export default {
  title: 'Carnet de jeu',
  search: 'Titre ou adversaire',
  clearSearch: 'Effacer la recherche',
  newSituation: 'Nouvelle situation',
  defaultTitle: 'Situation du %{date}',
  game: 'Partie',
  powerPlay: 'Jeu de puissance',
  formation: {
    center: 'Non, centre',
    powerPlayLeft: 'Gauche',
    powerPlayRight: 'Droite',
  },
  create: 'Créer',
  emptyTitle: 'Aucune situation',
  emptyMessage:
    'Reconstituez un bout, planifiez les prochaines pierres et informez votre équipe.',
  noResultsTitle: 'Aucun résultat',
  noResultsMessage: 'Essayez un autre titre ou un autre adversaire.',
  acknowledgeNotice: 'Compris',
  unreadable: {
    one: '%{count} situation n’a pas pu être lue',
    other: '%{count} situations n’ont pas pu être lues',
  },
  restored: {
    one: '%{count} situation a été rétablie depuis une sauvegarde antérieure',
    other:
      '%{count} situations ont été rétablies depuis une sauvegarde antérieure',
  },
};
