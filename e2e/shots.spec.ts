import {expect} from '@playwright/test';
import {
  dragPointer,
  getButton,
  getCenter,
  getPagePoint,
  openSampleSituation,
  test,
} from './support';

test.beforeEach(({page}) => openSampleSituation(page, 'Calls'));

test('dragging the target updates the result', async ({page}) => {
  await getButton(page, /^Call 1,/).click();

  await dragPointer(
    page,
    await getPagePoint(page, {x: 0.78, y: 0.4}, 'target-picker'),
    await getPagePoint(page, {x: -1.3, y: 2.8}, 'target-picker'),
  );

  await expect(getButton(page, 'Use as purpose: Corner guard')).toBeVisible();
});

test('a hitting weight tapped beside a stone aims at its nose', async ({
  page,
}) => {
  await getButton(page, /^Call 1,/).click();
  await page.getByRole('radio', {name: 'Hit'}).click();

  const {x, y} = await getPagePoint(page, {x: -1.32, y: 0.7}, 'target-picker');
  await page.mouse.click(x, y);

  await expect(page.getByText('On the nose')).toBeVisible();
});

test('playback moves the shooter to its target', async ({page}) => {
  await getButton(page, 'Analyze').click();
  const target = await getPagePoint(page, {x: 0.78, y: 0.4}, 'playback');

  await getButton(page, 'Play').click();

  await expect
    .poll(() => getCenter(page.getByTestId('moving-stone').first()), {
      intervals: [50],
    })
    .toEqual({
      x: expect.closeTo(target.x, -1),
      y: expect.closeTo(target.y, -1),
    });
});

test('dragging the draw time slider changes the time on the card', async ({
  page,
}) => {
  await page.getByRole('tab', {name: 'Details'}).click();
  const slider = page.locator('[role=slider]').first();
  await slider.scrollIntoViewIfNeeded();
  const thumb = await getCenter(slider);

  await dragPointer(page, thumb, {x: 380, y: thumb.y});
  await page.getByRole('tab', {name: 'Calls'}).click();

  await expect(page.getByTestId('next-rock-card')).toContainText(
    'about 16.2 s',
  );
});
