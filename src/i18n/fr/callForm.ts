export default {
  thrower: 'Équipe',
  turn: 'Effet',
  weight: 'Pesanteur',
  target: 'Cible (facultative)',
  clearTarget: 'Retirer la cible',
  targetHint:
    'Touchez la glace pour viser. Pour une sortie, touchez une pierre.',
  earlierCallWithoutTarget:
    'Le lancer %{number} n’a pas de cible : voici la position qui le précède.',
  usePurpose: 'Utiliser comme but : %{purpose}',
  setTarget: 'Placer une cible',
  save: 'Enregistrer',
  discardMessage: 'Ce lancer n’a pas été enregistré.',
};
