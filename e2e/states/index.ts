import {listEstimateStates, listPlaybackStates} from './analysisStates';
import {listBookStates} from './bookStates';
import {listBriefStates, listCompareStates} from './briefStates';
import {
  listCallStates,
  listDetailsStates,
  listHouseStates,
} from './editorStates';
import type {Texts} from './types';

/** Every state of every screen, reached through the interface in the language of `texts`. */
export function listStates(texts: Texts) {
  return [
    listBookStates,
    listHouseStates,
    listCallStates,
    listDetailsStates,
    listBriefStates,
    listCompareStates,
    listEstimateStates,
    listPlaybackStates,
  ].flatMap(listGroup => listGroup(texts));
}
