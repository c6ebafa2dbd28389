import minimalRecord from '../../test/fixtures/minimalRecord.json';
import {importFile} from '../support';
import {
  selectTab,
  waitForText,
  type AppState,
  type Step,
  type Texts,
} from './types';

export function listPlaybookStates({analysis, playbook}: Texts): AppState[] {
  const entrySteps = [
    playbook.title,
    new RegExp(`^${playbook.entries.runback.title}`),
  ];
  return [
    {name: 'playbook', steps: [playbook.title], primaryAction: entrySteps[1]},
    {
      name: 'playbook-no-hammer',
      steps: [playbook.title, selectTab(playbook.group.noHammer)],
      primaryAction: new RegExp(`^${playbook.entries.protectALead.title}`),
    },
    {
      name: 'playbook-doubles',
      steps: [playbook.title, selectTab(playbook.group.doubles)],
    },
    {name: 'playbook-entry', steps: entrySteps, primaryAction: playbook.add},
    {name: 'playbook-playing', steps: [...entrySteps, analysis.play]},
    {name: 'playbook-added', steps: [...entrySteps, playbook.add]},
  ];
}

export function listSettingsStates({
  backup,
  common,
  settings,
}: Texts): AppState[] {
  const listImportSteps = (text: string): Step[] => [
    settings.title,
    page => importFile(page, backup.import, text),
  ];
  const invalidFiles = {
    empty: '',
    damaged: '{"format":',
    unrelated: 'name,score',
    newer: '{"format":"skipbook","formatVersion":2}',
    'too-large': ' '.repeat(25_000_001),
  };
  const mixedFile = JSON.stringify({
    format: 'skipbook',
    formatVersion: 1,
    records: [minimalRecord, minimalRecord, {}],
  });
  return [
    {
      name: 'settings',
      steps: [settings.title],
      primaryAction: backup.exportBook,
    },
    {
      name: 'settings-credits',
      steps: [settings.title, waitForText(/^Skipbook \d/)],
    },
    {
      name: 'settings-empty-book',
      query: '',
      steps: [settings.title, waitForText(backup.emptyBook)],
      primaryAction: backup.import,
    },
    {
      name: 'settings-export-failed',
      query: 'sample&fail=export',
      steps: [settings.title, backup.exportBook],
      primaryAction: common.ok,
    },
    {
      name: 'settings-importing',
      query: 'slow=import',
      steps: [...listImportSteps(mixedFile), waitForText(backup.importing)],
    },
    {
      name: 'settings-import-summary',
      steps: listImportSteps(mixedFile),
      primaryAction: common.ok,
    },
    ...Object.entries(invalidFiles).map(([name, text]) => ({
      name: `settings-import-${name}`,
      steps: [...listImportSteps(text), waitForText(backup.importFailed)],
    })),
  ];
}
