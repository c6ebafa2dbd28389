import type {Page} from '@playwright/test';
import type en from '../../src/i18n/en';
import {getButton} from '../support';

export type Texts = typeof en;

/** A button to press, by name, or any other interaction. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export interface AppState {
  name: string;
  /** The preview's URL parameters. Defaults to the sample book. */
  query?: string;
  steps: Step[];
  /** The name of the button that must be reachable. */
  primaryAction?: string | RegExp;
}

export const SAMPLE_ROW = /^Two with hammer,/;
export const GENERATED_ROW = /^Situation 1:/;

export function selectTab(name: string): Step {
  return page => page.getByRole('tab', {name}).click();
}

export function selectOption(name: string): Step {
  return page => page.getByRole('radio', {name, exact: true}).last().click();
}

export function fillField(name: string, text: string): Step {
  return page => page.getByRole('textbox', {name, exact: true}).fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return page =>
    page
      .getByText(text)
      .filter({visible: true})
      .last()
      .scrollIntoViewIfNeeded();
}

export async function openState(page: Page, state: AppState) {
  await page.goto(`/?fill&${state.query ?? 'sample'}`);
  for (const step of state.steps) {
    await (typeof step === 'function'
      ? step(page)
      : getButton(page, step).first().click());
  }
}
