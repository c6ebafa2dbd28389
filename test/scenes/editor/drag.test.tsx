import {act, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {Provider} from 'react-redux';
import * as sheetCanvasModule from 'components/SheetDiagram/SheetCanvas';
import * as stoneSpriteModule from 'components/Stone/StoneSprite';
import {advanceTime, renderEditor} from '../../support/app';
import type {StoneTuple} from '../../support/records';

const sheetRenderSpy = jest.spyOn(sheetCanvasModule, 'SheetCanvas');
const stoneRenderSpy = jest.spyOn(stoneSpriteModule, 'StoneSprite');

/** Sixteen guards in rows of four; the first is red at (0, 3). */
const STONES = Array.from({length: 16}, (_, index): StoneTuple => [
  index % 2 === 0 ? 'red' : 'yellow',
  (index % 4) / 2,
  3 + Math.floor(index / 4) / 2,
]);

// fireGestureHandler always completes a gesture, so the handlers are called one by one.
async function emitPanEvent(
  handlerName: 'onBegin' | 'onUpdate' | 'onEnd',
  x: number,
  y: number,
  isCompleted = true,
) {
  const {handlers} = getByGestureTestId('board-pan');
  act(() =>
    handlers[handlerName](
      {x: 237.5 + 100 * x, y: 650.1 - 100 * y},
      isCompleted,
    ),
  );
  await advanceTime(50);
}

async function dragFirstStoneToButton() {
  const services = await renderEditor({stones: STONES});
  await advanceTime(1000);
  const storeListener = jest.fn();
  screen.UNSAFE_getByType(Provider).props.store.subscribe(storeListener);
  jest.clearAllMocks();

  await emitPanEvent('onBegin', 0, 3);
  for (const y of [2.5, 2, 1.5, 1, 0.5, 0]) {
    await emitPanEvent('onUpdate', 0, y);
  }
  return {...services, storeListener};
}

test('a drag dispatches no store action', async () => {
  const {storeListener} = await dragFirstStoneToButton();

  expect(storeListener).not.toHaveBeenCalled();
});

test('a drag re-renders neither the sheet nor any stone', async () => {
  await dragFirstStoneToButton();

  expect(sheetRenderSpy).not.toHaveBeenCalled();
  expect(stoneRenderSpy).not.toHaveBeenCalled();
});

test('the banner follows the drag', async () => {
  await dragFirstStoneToButton();

  expect(screen.getByText('Red 1')).toBeOnTheScreen();
});

test('the release dispatches one store action', async () => {
  const {storeListener} = await dragFirstStoneToButton();

  await emitPanEvent('onEnd', 0, 0);

  expect(storeListener).toHaveBeenCalledTimes(1);
});

test('the release draws the numbered ring', async () => {
  await dragFirstStoneToButton();

  await emitPanEvent('onEnd', 0, 0);

  expect(stoneRenderSpy.mock.calls[0][0].annotations?.rank).toBe(1);
});

test('a cancelled drag leaves the stone where it was', async () => {
  await dragFirstStoneToButton();

  await emitPanEvent('onEnd', 0, 0, false);

  expect(screen.getByText('No stones in house')).toBeOnTheScreen();
});

test('a haptic plays once on pick-up', async () => {
  const {haptics} = await dragFirstStoneToButton();

  expect(haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('a haptic plays once when the stone starts to snap', async () => {
  const {haptics} = await dragFirstStoneToButton();
  haptics.playImpact.mockClear();

  await emitPanEvent('onUpdate', 0.5, 2.8);
  await emitPanEvent('onUpdate', 0.5, 2.9);

  expect(haptics.playImpact).toHaveBeenCalledTimes(1);
});
