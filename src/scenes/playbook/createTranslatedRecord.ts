import {createPlaybookRecord, type PlaybookKey} from 'data/playbook';
import type {SituationRecord} from 'domain/types';
import {getText} from 'i18n';

export function createTranslatedRecord(key: PlaybookKey): SituationRecord {
  return createPlaybookRecord(key, {
    title: getText(`playbook.entries.${key}.title`),
    objective: getText(`playbook.entries.${key}.summary`),
    firstMissToAvoid: getText(`playbook.entries.${key}.miss`),
    formatPurpose: kind => getText(`shot.kind.${kind}`),
  });
}
