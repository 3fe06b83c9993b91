/** Assign `languageTags` or `currencyCode` before rendering. */
export function createFakeDeviceLocale() {
  const locale = {
    languageTags: ['en-US'],
    currencyCode: 'USD',
    getLanguageTags: (): string[] => locale.languageTags,
    getCurrencyCode: (): string => locale.currencyCode,
  };
  return locale;
}
