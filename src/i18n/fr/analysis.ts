export default {
  title: 'Analyse',
  open: 'Analyser',
  tab: {outcomes: 'Chances', misses: 'Erreurs', suggestions: 'Idées'},
  needsShot:
    'Aucun lancer avec une cible à cette étape. L’onglet Idées peut en suggérer un.',
  play: 'Jouer',
  pause: 'Pause',
  previous: 'Pierre précédente',
  next: 'Pierre suivante',
  callPosition: 'Lancer %{number} de %{total}',
  afterCall: 'Après le lancer %{number}',
  currentPosition: 'Position actuelle',
  countAfter: 'Après',
  countNow: 'Maintenant',
  noTarget: 'Ce lancer n’a pas de cible : la séquence s’arrête ici.',
  previousViolation: 'Le lancer %{number} a enfreint une règle. %{explanation}',
  continue: 'Continuer à partir d’ici',
  continued: 'Nouvelle situation enregistrée',
  endComplete: 'Bout terminé',
  tooManyStones:
    'Cette position compte plus de %{max} pierres d’une couleur et ne peut pas être enregistrée.',
};
