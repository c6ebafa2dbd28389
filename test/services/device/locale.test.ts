import {deviceLocale} from 'services/device/locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'fr', languageTag: 'fr-CA'},
    {languageCode: 'en', languageTag: 'en-US'},
  ],
}));

test('lists language codes without their regions, in order', () => {
  expect(deviceLocale.listLanguageCodes()).toEqual(['fr', 'en']);
});
