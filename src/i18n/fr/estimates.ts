export default {
  skill: {
    title: 'Niveau de jeu',
    question: 'Qui lance?',
    estimate: '%{level} · estimation',
    level: {club: 'Club', competitive: 'Compétitif', elite: 'Élite'},
    description: {
      club: 'Les placements s’arrêtent à environ 90 cm de la cible, et environ 6 sorties ouvertes sur 10 réussissent.',
      competitive:
        'Les placements s’arrêtent à environ 50 cm de la cible, et environ 8 sorties ouvertes sur 10 réussissent.',
      elite:
        'Les placements s’arrêtent à environ 25 cm de la cible, et plus de 9 sorties ouvertes sur 10 réussissent.',
    },
  },
  odds: {
    title: 'Compte après cette pierre',
    computing: 'Lancer de 1 000 pierres…',
    waiting: 'Mettez en pause pour voir les chances de cette pierre.',
    successRate: 'Réussi comme prévu : %{percentage}',
    violationRate: 'Enfreint une règle : %{percentage}',
  },
  misses: {
    kind: {heavy: 'Pesant', light: 'Léger', wide: 'Large', narrow: 'Serré'},
    costliest: 'La pire',
    text: '%{name} : laisse %{result}',
    use: 'Choisir « %{name} » comme erreur à éviter',
    saved: 'Erreur à éviter enregistrée',
    replace: 'Remplacer',
    replaceTitle: 'Remplacer l’erreur à éviter?',
    replaceMessage: '« %{existingText} » deviendra « %{missText} ».',
  },
  win: {
    title: 'Nos chances de gagner',
    askHammer: 'Qui a le marteau?',
    result: {
      takeThree: 'Marquer trois',
      takeTwo: 'Marquer deux',
      takeOne: 'Marquer un',
      blank: 'Bout blanc',
      giveUpSteal: 'Concéder un vol',
      stealTwo: 'Voler deux',
      stealOne: 'Voler un',
      forceOne: 'Les limiter à un',
      giveUpTwo: 'Concéder deux',
    },
    verdict: {
      blank: 'Un bout blanc vaut mieux qu’un point.',
      takeOne: 'Un point vaut mieux qu’un bout blanc.',
      equal: 'Un bout blanc et un point se valent à peu près.',
    },
    source:
      '%{percentage} au début de ce bout. Estimation tirée de parties de championnat.',
  },
  ideas: {
    label: 'Idée %{letter}',
    computing: 'Essai des deux effets à chaque pesanteur…',
    winChance: 'victoire à %{percentage}',
    insert: 'Ajouter l’idée %{letter} au plan',
    inserted: 'Ajoutée comme lancer %{number}',
    rankedByCount:
      'Pour %{color}, selon le compte moyen après cette pierre. La réplique n’est pas prise en compte.',
    rankedByWinChance:
      'Pour la dernière pierre de %{color}, selon les chances de gagner.',
    needsScoreboard:
      'Pour %{color}, selon le compte moyen. Le classement par chances de gagner exige le marteau et la durée de la partie.',
    needsStoneNumber:
      'Les règles de garde et le classement de la dernière pierre exigent le numéro de la prochaine pierre. Indiquez-le dans Détails.',
    none: 'Aucun lancer n’aide ici. Lancer à travers laisse la maison telle quelle.',
    endComplete: 'Toutes les pierres de ce bout ont été lancées.',
    noStonesLeft: '%{color} n’a plus de pierres à lancer.',
  },
};
