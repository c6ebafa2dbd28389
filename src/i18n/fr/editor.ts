export default {
  editor: {
    tabList: 'Sections de la situation',
    tab: {house: 'Maison', calls: 'Lancers', details: 'Détails'},
    brief: 'Topo',
    compare: 'Comparer avec…',
    saved: 'Enregistré',
    saving: 'Sauvegarde…',
    notSaved: 'Non enregistré',
    undo: 'Annuler l’action',
    redo: 'Rétablir',
    editingCopy: 'Vous modifiez maintenant la copie',
  },
  house: {
    emptyHint:
      'Glissez une pierre de + Rouge ou + Jaune sur la glace, ou touchez pour en ajouter une.',
    remainingStones: {
      one: '%{count} pierre restante',
      other: '%{count} pierres restantes',
    },
    zoomIn: 'Agrandir la maison',
    zoomOut: 'Afficher toute la piste',
    flipTo: {
      skipView: 'Passer à la vue du capitaine',
      throwerView: 'Passer à la vue du lanceur',
    },
    tooManyStones: 'Trop de pierres en jeu',
    protectedStones: {
      one: '%{count} pierre protégée',
      other: '%{count} pierres protégées',
    },
    clear: 'Vider la piste',
    clearTitle: 'Vider la piste?',
    clearMessage: 'Toutes les pierres seront retirées. Vos lancers restent.',
    select: 'Sélectionner',
    markCandidate: 'Pierre marquante possible',
    unmarkCandidate: 'Retirer l’étoile',
    offCenter: 'Du centre',
    fromTee: 'Du T',
    invalidCoordinate: 'Entrez un nombre',
  },
  calls: {
    emptyMessage:
      'Planifiez la prochaine pierre et les suivantes : effet, pesanteur, but et erreur à éviter.',
    options: 'Options du lancer %{number}',
    noTarget: 'Placez une cible pour voir la trajectoire et le balai.',
    moveEarlier: 'Jouer plus tôt',
    moveLater: 'Jouer plus tard',
    outOfTurn:
      'Selon l’ordre des pierres, le lancer %{number} revient à l’autre équipe.',
    tooManyCalls: 'Il y a plus de lancers que de pierres à jouer dans ce bout.',
  },
  details: {
    situation: 'Situation',
    scoreboard: 'Pointage',
    ice: 'Glace',
    unknownHammer: 'Inconnu',
    drawTimeSeconds: 'Placement, entre les lignes de jeu',
    curlMeters: 'Courbe d’un placement',
    gameLength: 'Durée de la partie',
    endCount: '%{number} bouts',
    untiedExtraEnd:
      'Un bout supplémentaire suit une égalité. Vérifiez le pointage et la durée de la partie.',
    discardMessage:
      'Le champ « %{label} » est trop long : son dernier texte n’est pas enregistré.',
  },
};
