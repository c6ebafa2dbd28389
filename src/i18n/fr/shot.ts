export default {
  broom: {
    centerLine: 'Balai sur la ligne de centre',
    buttonEdge: 'Balai au bord du bouton, %{side}',
    fourFootMiddle: 'Balai au milieu du 4 pieds, %{side}',
    fourFootEdge: 'Balai au bord du 4 pieds, %{side}',
    eightFootMiddle: 'Balai au milieu du 8 pieds, %{side}',
    eightFootEdge: 'Balai au bord du 8 pieds, %{side}',
    twelveFootMiddle: 'Balai au milieu du 12 pieds, %{side}',
    twelveFootEdge: 'Balai au bord du 12 pieds, %{side}',
    outside: 'Balai à %{centimeters} cm hors du 12 pieds, %{side}',
  },
  shot: {
    hogToHog: 'environ %{time} entre les lignes de jeu',
    noseHit: 'En plein sur le nez',
    thickness: 'Frappe %{percentage} de la pierre, %{side}',
    shooterLeaves: 'La pierre lancée sort du jeu',
    estimate: 'Estimation',
    estimateNote:
      'Les trajectoires et les résultats sont des estimations. Ils ne tiennent compte ni du balayage, ni des débris, ni des pentes.',
    warning: {
      wreck: 'Accroche une autre pierre avant la cible. Essayez l’autre effet.',
      unreachable: 'Sort du jeu avant d’atteindre la cible.',
      noContact: 'Ne touche rien et sort du jeu.',
    },
    violation: {
      freeGuardZone:
        'Zone de garde protégée : les pierres 1 à 5 ne peuvent pas sortir une garde adverse. La pierre lancée est retirée et les autres sont replacées.',
      noTick:
        'Règle de la ligne de centre : les pierres 1 à 5 ne peuvent pas écarter une garde adverse de la ligne de centre ni de la zone. La pierre lancée est retirée et les autres sont replacées, sauf si l’adversaire les laisse.',
      mixedDoubles:
        'Double mixte : les pierres 1 à 3 ne peuvent sortir aucune pierre. La pierre lancée est retirée et les autres sont replacées.',
    },
    kind: {
      draw: {
        button: 'Placement au bouton',
        fourFoot: 'Placement au 4 pieds',
        eightFoot: 'Placement au 8 pieds',
        twelveFoot: 'Placement au 12 pieds',
        biter: 'Placement mordant',
      },
      drawOutside: 'Placement hors de la maison',
      centerGuard: 'Garde centrale',
      cornerGuard: 'Garde de coin',
      comeAround: 'Placement caché',
      freeze: 'Gel',
      throwThrough: 'Lancer à travers',
      tapBack: 'Poussée',
      raise: 'Montée',
      tick: 'Garde écartée',
      hitAndStay: 'Frapper et rester',
      hitAndRoll: 'Frapper et rouler',
      hitAndRollOut: 'Frapper et sortir',
      peel: 'Nettoyage',
      doublePeel: 'Double nettoyage',
      runback: 'Montée-sortie',
      doubleTakeout: 'Double sortie',
      tripleTakeout: 'Triple sortie',
      multipleTakeout: 'Sortie multiple',
      ownTakeout: 'Sortir sa pierre',
    },
  },
};
