import {configureStore} from '@reduxjs/toolkit';
import fc from 'fast-check';
import {rootReducer} from 'data/redux/rootReducer';
import {situationActions} from 'data/redux/situations';
import type {AppStore} from 'data/redux/store';
import {stepHistory, type HistoryDirection} from 'data/redux/undoHistory';
import {boardOrCallEdit} from '../../support/editArbitraries';
import {buildRecord} from '../../support/records';

const record = buildRecord({stones: [['red', 0, 0]], calls: [{}, {}]});
const otherRecord = buildRecord({stones: [['yellow', 1, 1]]});
const situationId = record.situation.id;
const edits = fc.array(boardOrCallEdit, {maxLength: 100, size: 'max'});

function createFixture() {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      situations: {
        [situationId]: record,
        [otherRecord.situation.id]: otherRecord,
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({immutableCheck: false, serializableCheck: false}),
  }) as AppStore;
  return {
    store,
    getRecord: () => store.getState().situations[situationId],
    moveStone: (y: number) =>
      store.dispatch(
        situationActions.moveStone(situationId, {
          stoneId: record.stones[0].id,
          position: {x: 0, y},
        }),
      ),
    repeatStep(direction: HistoryDirection, stepCount: number) {
      for (let index = 0; index < stepCount; index += 1) {
        store.dispatch(stepHistory(situationId, direction));
      }
    },
  };
}

test('undoing any sequence of up to 100 edits restores the stones and calls', () => {
  fc.assert(
    fc.property(edits, actionCreators => {
      const {store, getRecord, repeatStep} = createFixture();
      actionCreators.forEach(createAction =>
        store.dispatch(createAction(getRecord())),
      );

      repeatStep('undo', 100);

      expect(getRecord()).toMatchObject({
        stones: record.stones,
        calls: record.calls,
      });
    }),
  );
});

test('redoing every undone edit restores the edited stones and calls', () => {
  fc.assert(
    fc.property(edits, actionCreators => {
      const {store, getRecord, repeatStep} = createFixture();
      actionCreators.forEach(createAction =>
        store.dispatch(createAction(getRecord())),
      );
      const {stones, calls} = getRecord();
      repeatStep('undo', 100);

      repeatStep('redo', 100);

      expect(getRecord()).toMatchObject({stones, calls});
    }),
  );
});

test('keeps the last 100 steps', () => {
  const {getRecord, moveStone, repeatStep} = createFixture();
  for (let step = 1; step <= 101; step += 1) {
    moveStone(step / 100);
  }

  repeatStep('undo', 101);

  expect(getRecord().stones[0].y).toBe(0.01);
});

test('a new edit discards the redo steps', () => {
  const {getRecord, moveStone, repeatStep} = createFixture();
  moveStone(1);
  repeatStep('undo', 1);
  moveStone(2);

  repeatStep('redo', 1);

  expect(getRecord().stones[0].y).toBe(2);
});

test('undo leaves the details unchanged', () => {
  const {store, getRecord, moveStone, repeatStep} = createFixture();
  moveStone(1);
  store.dispatch(
    situationActions.updateDetails(situationId, {title: 'Edited'}),
  );

  repeatStep('undo', 1);

  expect(getRecord()).toMatchObject({
    situation: {title: 'Edited'},
    stones: record.stones,
  });
});

test('undo never applies a snapshot of another situation', () => {
  const {store, getRecord, repeatStep} = createFixture();
  store.dispatch(situationActions.clearStones(otherRecord.situation.id));

  repeatStep('undo', 1);

  expect(getRecord()).toBe(record);
});
