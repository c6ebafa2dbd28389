import {readFileSync} from 'node:fs';
import {expect, type Page} from '@playwright/test';
import {getButton, importFile, test} from './support';

async function exportBook(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Export book').click();
  return readFileSync(await (await pendingDownload).path(), 'utf8');
}

test('a book exported and imported into an empty app is the same after a reload', async ({
  page,
}) => {
  await page.goto('/?sample');
  await getButton(page, 'Settings').click();
  const exportedText = await exportBook(page);

  await page.goto('/');
  await getButton(page, 'Settings').click();
  await importFile(page, 'Import', exportedText);
  await expect(page.getByText('6 added', {exact: true})).toBeVisible();
  await page.reload();
  await getButton(page, 'Settings').click();

  expect(await exportBook(page)).toBe(exportedText);
});
