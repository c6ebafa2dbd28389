import {I18n} from 'i18n-js';
import en from './en';

interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n({en});

// The default substitutes one placeholder at a time, so it would also expand a
// placeholder that a user typed into a title.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name]),
  );

/** A `count` value selects the plural form. */
export function getText(
  key: TranslationKey,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, values);
}
