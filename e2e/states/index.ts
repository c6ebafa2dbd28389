import en from '../../src/i18n/en';
import fr from '../../src/i18n/fr';
import {listEstimateStates, listPlaybackStates} from './analysisStates';
import {listBookStates} from './bookStates';
import {listBriefStates, listCompareStates} from './briefStates';
import {
  listCallStates,
  listDetailsStates,
  listHouseStates,
} from './editorStates';
import {listPlaybookStates, listSettingsStates} from './settingsStates';
import type {Texts} from './types';

function listStates(texts: Texts) {
  return [
    listBookStates,
    listHouseStates,
    listCallStates,
    listDetailsStates,
    listBriefStates,
    listCompareStates,
    listEstimateStates,
    listPlaybackStates,
    listPlaybookStates,
    listSettingsStates,
  ].flatMap(listGroup => listGroup(texts));
}

/** Every state of every screen, each reached through the interface. */
export const STATES_BY_LOCALE = {
  'en-CA': listStates(en),
  'fr-CA': listStates(fr),
};
