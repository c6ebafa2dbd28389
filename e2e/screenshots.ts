import {test} from '@playwright/test';
import {STATES_BY_LOCALE} from './states';
import {openState} from './states/types';

const TRANSITION_TIMEOUT_MS = 500;
const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
  {width: 1024, height: 768},
];

for (const [locale, states] of Object.entries(STATES_BY_LOCALE)) {
  for (const viewport of VIEWPORTS) {
    const outputDirectory = `build/screenshots/${locale}-${viewport.width}`;

    test.describe(outputDirectory, () => {
      test.use({locale, viewport});
      for (const state of states) {
        test(state.name, async ({page}) => {
          await openState(page, state);
          await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
          if (state.primaryAction) {
            await page
              .getByRole('progressbar')
              .first()
              .waitFor({state: 'detached'});
          }
          await page.screenshot({path: `${outputDirectory}/${state.name}.png`});
        });
      }
    });
  }
}
