/** Loads the app's formatting afresh, as on a device set to this language. */
export function inLocale(languageTag: string) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => [
      {
        languageTag,
        decimalSeparator: (1.1).toLocaleString(languageTag).charAt(1),
        regionCode: new Intl.Locale(languageTag).region ?? null,
        currencyCode: null,
      },
    ],
  }));
  jest.doMock('@/utils/platform/region', () => require('@/utils/platform/region.web'));
  return {
    ...require('@/utils/format/prices'),
    ...require('@/utils/platform/locale'),
    ...require('@/utils/typedAmounts'),
  };
}
