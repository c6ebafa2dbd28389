import {expect} from '@playwright/test';
import {findLayoutDefects} from './findLayoutDefects';
import {STATES_BY_LOCALE} from './states';
import {openState, type AppState} from './states/types';
import {getButton, test} from './support';

const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
  {width: 844, height: 390},
  {width: 768, height: 1024},
  {width: 1024, height: 768},
];

for (const [locale, states] of Object.entries(STATES_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({locale});
    states.filter(({primaryAction}) => primaryAction).forEach(defineLayoutTest);
  });
}

function defineLayoutTest(state: AppState) {
  test(`${state.name} fits every screen size at 100% and 200% text`, async ({
    page,
  }) => {
    await openState(page, state);

    for (const isLargeText of [false, true]) {
      await page.evaluate(
        isEnabled => document.body.classList.toggle('largeText', isEnabled),
        isLargeText,
      );
      for (const viewport of VIEWPORTS) {
        await test.step(`${viewport.width} × ${viewport.height}, isLargeText ${isLargeText}`, async () => {
          await page.setViewportSize(viewport);

          await getButton(page, state.primaryAction!)
            .first()
            .click({trial: true});
          await expect
            .configure({soft: true})
            .poll(() => page.evaluate(findLayoutDefects), {timeout: 3000})
            .toEqual([]);
        });
      }
    }
  });
}
