import {expect} from '@playwright/test';
import {REAL_END} from './realEnd';
import {
  createSituation,
  dragPointer,
  getButton,
  getCenter,
  getPagePoint,
  matchPosition,
  readStonePosition,
  test,
} from './support';

test.beforeEach(({page}) => createSituation(page));

test('a real end rebuilt by dragging gives its official score', async ({
  page,
}) => {
  for (const stone of REAL_END.stones) {
    await getButton(page, `+ ${stone.color}`).click();
    await dragPointer(
      page,
      await getCenter(getButton(page, / stone,/).last()),
      await getPagePoint(page, stone),
    );
  }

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
