import {expect, type Page} from '@playwright/test';
import {REAL_END} from './realEnd';
import {
  createSituation,
  dragPointer,
  getButton,
  getCenter,
  getPagePoint,
  matchPosition,
  readStonePosition,
  getDrawnScale,
  startDrag,
  test,
  type Point,
} from './support';

test.beforeEach(({page}) => createSituation(page));

async function dragNewStone(page: Page, color: string, position: Point) {
  await dragPointer(
    page,
    await getCenter(getButton(page, `+ ${color}`)),
    await getPagePoint(page, position),
  );
}

async function zoomToHouse(page: Page) {
  await getButton(page, 'Zoom to the house').click();
  await expect.poll(() => getDrawnScale(page)).toBeCloseTo(83.18, 1);
}

test('a ten-stone real end rebuilt in ten gestures gives its official score', async ({
  page,
}) => {
  for (const stone of REAL_END.stones) {
    await dragNewStone(page, stone.color, stone);
  }

  await expect(getButton(page, / stone,/)).toHaveCount(10);

  await expect(page.getByRole('status')).toContainText(REAL_END.officialScore);
});

test('a stone dragged past the side stops at the side', async ({page}) => {
  await getButton(page, '+ Red').click();
  const stone = getButton(page, /^Red stone,/);

  await dragPointer(
    page,
    await getCenter(stone),
    await getPagePoint(page, {x: 3, y: 3}),
  );

  expect(await readStonePosition(page, stone)).toEqual(
    matchPosition({x: 2.23, y: 3}),
  );
});

test('a long press opens the menu of a stone', async ({page}) => {
  await getButton(page, '+ Yellow').click();

  await getButton(page, /^Yellow stone,/).click({delay: 900});

  await expect(page.getByRole('dialog', {name: 'Yellow stone'})).toContainText(
    'Shot rock candidate',
  );
});

test('a dragged stone survives a reload', async ({page}) => {
  await getButton(page, '+ Red').click();
  await dragPointer(
    page,
    await getCenter(getButton(page, /^Red stone,/)),
    await getPagePoint(page, {x: 0, y: 0}),
  );
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();

  await page.reload();

  await expect(getButton(page, /^Test end/)).toContainText('Red 1');
});

test('a drop is exact while zoomed and panned', async ({page}) => {
  await zoomToHouse(page);
  const initialTee = await getPagePoint(page, {x: 0, y: 0});
  await dragPointer(page, {x: 200, y: 300}, {x: 190, y: 400});

  await dragNewStone(page, 'Red', {x: 0.9, y: 1.4});

  expect((await getPagePoint(page, {x: 0, y: 0})).y - initialTee.y).toBeCloseTo(
    100,
    0,
  );
  expect(await readStonePosition(page, getButton(page, /^Red stone,/))).toEqual(
    matchPosition({x: 0.9, y: 1.4}),
  );
});

test('a drop on the flipped board is rotated by 180°', async ({page}) => {
  await getButton(page, 'Flip to the thrower’s view').click();

  await dragNewStone(page, 'Red', {x: 0.9, y: 1.4});

  expect(await readStonePosition(page, getButton(page, /^Red stone,/))).toEqual(
    matchPosition({x: -0.9, y: -1.4}),
  );
});

test('a dragged stone keeps its grab offset', async ({page}) => {
  await dragNewStone(page, 'Red', {x: 0, y: 0});

  await dragPointer(
    page,
    await getPagePoint(page, {x: 0.3, y: 0}),
    await getPagePoint(page, {x: 1.3, y: 1}),
  );

  expect(await readStonePosition(page, getButton(page, /^Red stone,/))).toEqual(
    matchPosition({x: 1, y: 1}),
  );
});

test('a tap that slips 5 points selects the stone without moving it', async ({
  page,
}) => {
  await getButton(page, '+ Red').click();
  const {x, y} = await getCenter(getButton(page, /^Red stone,/));

  await dragPointer(page, {x, y}, {x: x + 3, y: y + 4});

  await expect(page.getByRole('textbox', {name: 'From tee'})).toHaveValue(
    '6.256',
  );
});

test('a drag shows the position name before the drop', async ({page}) => {
  await startDrag(
    page,
    await getCenter(getButton(page, '+ Red')),
    await getPagePoint(page, {x: 0, y: 2.5}),
  );

  await expect(page.getByTestId('drag-readout')).toContainText(
    'Tight center guard',
  );
});

test('a new stone released outside the board is not added', async ({page}) => {
  await dragNewStone(page, 'Red', {x: 0, y: 8});
  await getButton(page, '+ Yellow').click();

  await expect(getButton(page, / stone,/)).toHaveAccessibleName(/^Yellow/);
});

test('a stone added off screen is brought into view', async ({page}) => {
  await zoomToHouse(page);

  await getButton(page, '+ Red').click();

  await expect(getButton(page, /^Red stone,/)).toBeInViewport({ratio: 0.9});
});

test('a pinch zooms to at most 4×', async ({page, context}) => {
  const fullScale = await getDrawnScale(page);
  const devTools = await context.newCDPSession(page);
  const getTouchPoints = (offset: number) => [
    {id: 0, x: 195, y: 480 - offset},
    {id: 1, x: 195, y: 480 + offset},
  ];

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(15),
  });
  for (let offset = 20; offset <= 250; offset += 10) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect(getButton(page, 'Show the full sheet')).toBeVisible();
  expect((await getDrawnScale(page)) / fullScale).toBeCloseTo(4);
});
