export default {
  settings: {
    title: 'Settings',
    preferences: 'Preferences',
    language: 'Language',
    languageName: {system: 'Automatic', en: 'English', fr: 'Français'},
    orientation: 'Board orientation',
    orientationName: {skipView: 'Skip’s view', throwerView: 'Thrower’s view'},
    privacyTitle: 'Privacy',
    privacy:
      'Your book stays on this device. Skipbook has no account, advertising, analytics or cloud sync, and never uses the network. Nothing leaves the device unless you share or export it.',
    creditsTitle: 'Credits',
    credits: {
      results:
        'Win chance: World Curling and CURLIT results collected by Jonathan Pearce, Curling Canada’s archive by Brian Cassidy Sr., and Robyn Ritchie’s CurlR (CC0).',
      physics:
        'Shot model: constants from DigitalCurling3 (MIT) and wdimmit’s curling_stats (public domain).',
      fonts:
        'Nunito by the Nunito Project Authors (SIL Open Font License). Material Design Icons by Pictogrammers (Apache 2.0).',
      texts:
        'The playbook texts and the French translation were written by a language model.',
    },
    version: 'Skipbook %{version}',
  },
  backup: {
    title: 'Backup',
    explanation:
      'Your book is only on this device. Export it to keep a copy or to move to a new phone. Importing never overwrites anything.',
    exportBook: 'Export book',
    exportSituation: 'Export as a file',
    import: 'Import',
    emptyBook: 'Your book is empty, so there is nothing to export yet.',
    exporting: 'Exporting…',
    importing: 'Importing…',
    busy: 'One moment, this is almost done',
    exported: {
      one: '1 situation exported',
      other: '%{count} situations exported',
    },
    exportFailed: 'The export did not finish',
    exportFailedMessage:
      'The file could not be saved. Check that there is free space, or choose another location.',
    partsMissing:
      'Your book needs %{total} files. Export again and save each one.',
    importFinished: 'Import finished',
    added: {one: '1 added', other: '%{count} added'},
    skipped: {one: '1 already here', other: '%{count} already here'},
    unreadable: {
      one: '1 could not be read',
      other: '%{count} could not be read',
    },
    importFailed: 'Nothing was imported',
    error: {
      tooLarge:
        'This file is larger than %{max} MB, the most that Skipbook imports.',
      unreadable:
        'This file could not be opened. Save it to this device and try again.',
      empty: 'This file is empty.',
      damaged: 'This file is incomplete or damaged. Export or send it again.',
      unrelated:
        'This is not a Skipbook file. If you edited one, save it as UTF-8 plain text.',
      newerVersion:
        'This file comes from a newer version of Skipbook. Update the app to import it.',
    },
  },
};
