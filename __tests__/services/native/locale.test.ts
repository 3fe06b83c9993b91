import { getCurrencies, getLocales } from 'react-native-localize';
import { createDeviceLocale } from '../../../src/services/native/locale';

jest.mock('react-native-localize', () => ({
  getCurrencies: jest.fn(),
  getLocales: jest.fn(),
}));

test('returns the language tags in order of preference', () => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag: 'fr-SN' }, { languageTag: 'ar-MA' }]);

  expect(createDeviceLocale().getLanguageTags()).toEqual(['fr-SN', 'ar-MA']);
});

test.each([
  [['NGN', 'GBP'], 'NGN'],
  [[], 'USD'],
])('maps the currencies %j to %s', (currencies, expected) => {
  jest.mocked(getCurrencies).mockReturnValue(currencies);

  expect(createDeviceLocale().getCurrencyCode()).toBe(expected);
});
