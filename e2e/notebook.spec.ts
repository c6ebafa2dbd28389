import {expect} from '@playwright/test';
import {
  dragPointer,
  getButton,
  getCenter,
  getPagePoint,
  openSampleSituation,
  test,
} from './support';

test('swiping a row reveals Duplicate', async ({page}) => {
  await page.goto('/?sample');
  const {y} = await getCenter(getButton(page, /^Steal in the extra,/));

  await dragPointer(page, {x: 340, y}, {x: 100, y});
  await getButton(page, 'Duplicate').click();

  await expect(getButton(page, /^Steal in the extra \(alt\)/)).toBeVisible();
});

test('dragging call 3 to the top makes it the next rock', async ({page}) => {
  await openSampleSituation(page, 'Calls');
  const handles = page.getByTestId('drag-handle');

  await dragPointer(
    page,
    await getCenter(handles.nth(2)),
    await getCenter(handles.first()),
    300,
  );

  await expect(page.getByTestId('next-rock-card')).toContainText(
    'Remove their shooter and stay',
  );
});

test('a tap on the mini house sets the target', async ({page}) => {
  await openSampleSituation(page, 'Calls');
  await getButton(page, 'Add call').click();

  const {x, y} = await getPagePoint(page, {x: 1, y: 1.5}, 'target-picker');
  await page.mouse.click(x, y);

  await expect(getButton(page, 'Remove target')).toBeEnabled();
});

test('Share hands over the text and a rendered image', async ({page}) => {
  await openSampleSituation(page);
  await getButton(page, 'Brief').click();

  await getButton(page, 'Share').click();

  const shareSheet = page.getByRole('dialog', {name: 'Share sheet'});
  await expect(shareSheet).toContainText('Count: Red 2');
  await expect(shareSheet.getByRole('img')).toHaveJSProperty(
    'naturalWidth',
    780,
  );
});
