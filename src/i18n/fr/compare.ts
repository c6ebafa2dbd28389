export default {
  title: 'Comparer',
  change: 'Changer',
  open: 'Ouvrir',
  openTitle: 'Ouvrir %{title}',
  showAll: 'Afficher toutes les situations',
  relation: {
    source: 'Original',
    duplicate: 'Variante',
    sibling: 'Même original',
    sameTitle: 'Même titre',
  },
  emptyTitle: 'Rien à comparer',
  emptyMessage:
    'Dupliquez cette situation, changez une pierre ou un lancer dans la copie, puis comparez les deux.',
  momentSwitch: 'Position affichée',
  moment: {now: 'Maintenant', afterNextRock: 'Après le lancer'},
  noTarget: 'Sans cible, il ne peut pas être joué.',
  identical: 'Les positions sont identiques',
  differences: {
    one: '%{count} pierre diffère',
    other: '%{count} pierres diffèrent',
  },
};
