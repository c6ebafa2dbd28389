import {randomInt, randomLcg} from 'd3-random';
import {situationActions} from 'data/redux/situations';
import {flushWrites, type AppStore} from 'data/redux/store';
import {removeSourceLink} from 'domain/situation';
import type {RecordsById} from 'domain/types';

import {loadStore} from '../../support/store';

jest.useFakeTimers();

const LAUNCH_COUNT = 6;
const ACTIONS_PER_LAUNCH = 50;

interface CrashPoint {
  files: Record<string, string>;
  /** The last state reported as saved, and every later one. */
  acceptableStates: RecordsById[];
}

function dispatchRandomAction(store: AppStore, random: () => number) {
  const records = Object.values(store.getState().situations);
  const record = records[randomInt.source(random)(records.length)()];
  const sample = random();
  if (!record || sample < 0.12) {
    store.dispatch(
      situationActions.createSituation({
        title: 'Created',
        opponent: '',
        ownColor: 'red',
      }),
    );
  } else if (sample < 0.24) {
    store.dispatch(situationActions.duplicateSituation(record));
  } else if (sample < 0.44) {
    store.dispatch(situationActions.deleteSituation(record.situation.id));
  } else {
    store.dispatch(
      situationActions.updateDetails(record.situation.id, {
        iceNote: String(sample),
      }),
    );
  }
}

/** Copies the files at each point where the process could stop, torn writes included. */
async function recordCrashPoints() {
  const random = randomLcg(7);
  const crashPoints: CrashPoint[] = [];
  let files = {};

  for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex += 1) {
    const {store, fileSystem} = await loadStore(files);
    const states = [store.getState().situations];
    fileSystem.onCrashPoint = () => {
      const savedIndex = states.indexOf(
        store.getState().storageStatus.savedBook!.situations,
      );
      crashPoints.push({
        files: Object.fromEntries(fileSystem.files),
        acceptableStates: states.slice(savedIndex),
      });
    };

    for (
      let actionIndex = 0;
      actionIndex < ACTIONS_PER_LAUNCH;
      actionIndex += 1
    ) {
      dispatchRandomAction(store, random);
      states.push(store.getState().situations);
      if (random() < 0.6) {
        await store.dispatch(flushWrites());
        fileSystem.onCrashPoint();
      }
    }
    // The next launch starts from an interrupted write.
    files = crashPoints.at(-2 - launchIndex)!.files;
  }
  return crashPoints;
}

test('after a crash at any operation, each situation is as last saved or later', async () => {
  const crashPoints = await recordCrashPoints();

  expect(crashPoints.length).toBeGreaterThan(1000);
  for (const {files, acceptableStates} of crashPoints) {
    const {store} = await loadStore(files);
    const {situations, storageStatus} = store.getState();
    expect(storageStatus).toMatchObject({unreadableIds: [], restoredCount: 0});

    // The loader removes a link as soon as its source's files are deleted.
    const removeLink = (state: RecordsById, id: string) =>
      state[id] && removeSourceLink(state[id]);
    for (const id of new Set(
      [situations, ...acceptableStates].flatMap(Object.keys),
    )) {
      expect(
        acceptableStates.map(state => removeLink(state, id)),
      ).toContainEqual(removeLink(situations, id));
    }
  }
});
