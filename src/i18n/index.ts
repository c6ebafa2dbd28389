import dayjs from 'dayjs';
import 'dayjs/locale/fr-ca';
import {I18n} from 'i18n-js';
import type {LanguageSetting} from 'domain/types';
import en from './en';
import fr from './fr';

interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

const DATE_LOCALES = {en: 'en', fr: 'fr-ca'};
type Language = keyof typeof DATE_LOCALES;

const i18n = new I18n({en, fr});

// French uses the singular for zero too.
i18n.pluralization.register('fr', (_i18n, count) => [
  count < 2 ? 'one' : 'other',
]);

// The default substitutes one placeholder at a time, so it would also expand a
// placeholder that a user typed into a title.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name]),
  );

function isSupportedLanguage(code: string): code is Language {
  return code in DATE_LOCALES;
}

/** `systemLanguageCodes` are in the user's order of preference. */
export function applyLanguage(
  setting: LanguageSetting,
  systemLanguageCodes: string[],
): void {
  const language =
    [setting, ...systemLanguageCodes].find(isSupportedLanguage) ?? 'en';
  i18n.locale = language;
  dayjs.locale(DATE_LOCALES[language]);
}

/** A `count` value selects the plural form. */
export function getText(
  key: KeyPath<typeof en>,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, values);
}
