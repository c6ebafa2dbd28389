import {
  expect,
  test as baseTest,
  type Locator,
  type Page,
} from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const TWELVE_FOOT_DIAMETER_METERS = 3.658;

/** Fails a test in which the page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export async function createSituation(page: Page, title = 'Test end') {
  await page.goto('/');
  await getButton(page, 'New situation').click();
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await getButton(page, 'Create').click();
}

export async function openSampleSituation(page: Page, tabName = 'House') {
  await page.goto('/?sample');
  await getButton(page, /^Two with hammer,/).click();
  await page.getByRole('tab', {name: tabName}).click();
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

function getTwelveFootRing(page: Page, testId: string) {
  return page.getByTestId(testId).locator('circle').first();
}

/** In pixels per meter. */
export async function getDrawnScale(page: Page, testId = 'board') {
  const box = (await getTwelveFootRing(page, testId).boundingBox())!;
  return box.width / TWELVE_FOOT_DIAMETER_METERS;
}

/** Measures the drawn twelve-foot ring, independently of the app's own conversion. */
export async function getPagePoint(
  page: Page,
  position: Point,
  testId = 'board',
): Promise<Point> {
  const tee = await getCenter(getTwelveFootRing(page, testId));
  const scale = await getDrawnScale(page, testId);
  return {x: tee.x + position.x * scale, y: tee.y - position.y * scale};
}

/** Leaves the pointer down at `end`. */
export async function startDrag(
  page: Page,
  start: Point,
  end: Point,
  holdMs = 0,
) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(end.x, end.y, {steps: 12});
}

export async function dragPointer(
  page: Page,
  start: Point,
  end: Point,
  holdMs = 0,
) {
  await startDrag(page, start, end, holdMs);
  await page.mouse.up();
}

/** Selects `stone` and reads its coordinates from the nudge panel. */
export async function readStonePosition(
  page: Page,
  stone: Locator,
): Promise<Point> {
  await stone.click();
  const readCoordinate = async (name: string) =>
    Number(
      (await page.getByRole('textbox', {name}).inputValue()).replace('−', '-'),
    );
  return {
    x: await readCoordinate('Off center'),
    y: await readCoordinate('From tee'),
  };
}

/** Matches a position within 2 cm on each axis, about one pixel of the full sheet. */
export function matchPosition({x, y}: Point) {
  return {x: expect.closeTo(x, 1.4), y: expect.closeTo(y, 1.4)};
}

export async function importFile(page: Page, buttonName: string, text: string) {
  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await pendingChooser
  ).setFiles({
    name: 'book.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

export async function throttleCpu(page: Page, rate: number) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', {rate});
}
