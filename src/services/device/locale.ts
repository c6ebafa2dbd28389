import {getLocales} from 'react-native-localize';
import type {Locale} from '../types';

export const deviceLocale: Locale = {
  listLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};
