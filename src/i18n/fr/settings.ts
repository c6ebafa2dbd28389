export default {
  settings: {
    title: 'Réglages',
    preferences: 'Préférences',
    language: 'Langue',
    languageName: {system: 'Auto', en: 'English', fr: 'Français'},
    orientation: 'Orientation de la piste',
    orientationName: {
      skipView: 'Vue du capitaine',
      throwerView: 'Vue du lanceur',
    },
    privacyTitle: 'Confidentialité',
    privacy:
      'Votre carnet reste sur cet appareil. Skipbook n’a ni compte, ni publicité, ni mesure d’audience, ni synchronisation, et n’utilise jamais le réseau. Rien ne quitte l’appareil, sauf ce que vous partagez ou exportez.',
    creditsTitle: 'Sources',
    credits: {
      results:
        'Chances de gagner : résultats de World Curling et de CURLIT réunis par Jonathan Pearce, archives de Curling Canada par Brian Cassidy Sr. et CurlR de Robyn Ritchie (CC0).',
      physics:
        'Modèle de lancer : constantes de DigitalCurling3 (MIT) et de curling_stats par wdimmit (domaine public).',
      fonts:
        'Nunito par les auteurs du projet Nunito (SIL Open Font License). Material Design Icons par Pictogrammers (Apache 2.0).',
      texts:
        'Les textes du guide de jeu et la traduction française ont été rédigés par un modèle de langage.',
    },
    version: 'Skipbook %{version}',
  },
  backup: {
    title: 'Copie de sécurité',
    explanation:
      'Votre carnet n’existe que sur cet appareil. Exportez-le pour en garder une copie ou pour changer de téléphone. L’importation n’écrase jamais rien.',
    exportBook: 'Exporter',
    exportSituation: 'Exporter en fichier',
    import: 'Importer',
    emptyBook: 'Votre carnet est vide : il n’y a rien à exporter.',
    exporting: 'Exportation…',
    importing: 'Importation…',
    busy: 'Un instant, c’est presque terminé',
    exported: {
      one: '%{count} situation exportée',
      other: '%{count} situations exportées',
    },
    exportFailed: 'Copie non terminée',
    exportFailedMessage:
      'Le fichier n’a pas pu être enregistré. Vérifiez l’espace libre ou choisissez un autre emplacement.',
    partsMissing:
      'Votre carnet occupe %{total} fichiers. Exportez de nouveau et enregistrez chacun.',
    importFinished: 'Fichier importé',
    added: {one: '%{count} ajoutée', other: '%{count} ajoutées'},
    skipped: {one: '%{count} déjà présente', other: '%{count} déjà présentes'},
    unreadable: {one: '%{count} illisible', other: '%{count} illisibles'},
    importFailed: 'Rien n’a été importé',
    error: {
      tooLarge:
        'Ce fichier dépasse %{max} Mo, le maximum que Skipbook importe.',
      unreadable:
        'Impossible d’ouvrir ce fichier. Enregistrez-le sur cet appareil, puis réessayez.',
      empty: 'Ce fichier est vide.',
      damaged:
        'Ce fichier est incomplet ou endommagé. Exportez-le ou envoyez-le de nouveau.',
      unrelated:
        'Ce n’est pas un fichier Skipbook. Si vous en avez modifié un, enregistrez-le en texte brut UTF-8.',
      newerVersion:
        'Ce fichier provient d’une version plus récente de Skipbook. Mettez l’application à jour pour l’importer.',
    },
  },
};
