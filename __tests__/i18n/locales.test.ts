import openApiDocument from '../../server/openapi.json';
import { i18n } from '../../src/i18n/i18n';
import { LANGUAGES } from '../../src/i18n/languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(value, prefix = '') {
  return typeof value === 'string'
    ? [[prefix, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        flattenEntries(child, `${prefix}/${key}`),
      );
}

function getStrings(language) {
  return Object.fromEntries(flattenEntries(i18n.getDataByLanguage(language)));
}

/** Omits `count`, which a plural form may spell as a word. */
function listPlaceholders(text) {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map(match => match[1]);
  return [...new Set(names)]
    .filter(name => name !== 'count')
    .sort()
    .join();
}

const englishStrings = getStrings('en');

describe.each(LANGUAGES)('%s', language => {
  const strings = getStrings(language);

  test('has every key, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = Object.keys(englishStrings).flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
      ),
    );

    expect(Object.keys(strings).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test('uses the same placeholders as English', () => {
    const mismatchedKeys = Object.keys(strings).filter(key => {
      const englishText =
        englishStrings[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
      return (
        listPlaceholders(strings[key]) !== listPlaceholders(englishText ?? '')
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

test('translates every refusal code of the server', () => {
  const codes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(Object.keys(i18n.getResourceBundle('en', 'refusals')).sort()).toEqual(
    [...codes].sort(),
  );
});
