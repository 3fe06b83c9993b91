import serverLanguages from '../../../server/mynah/translation/languages.json';
import { getLanguageName } from '../../../src/features/translate/languageNames';
import {
  getInputDirection,
  getLanguageDirection,
  LANGUAGE_CODES,
  NATIVE_NAMES,
} from '../../../src/features/translate/languages';
import { listLanguageSections } from '../../../src/features/translate/languageSections';
import languageNames from '../../../src/generated/translate/languageNames.json';

test('lists the same languages as the server', () => {
  const appLanguages = LANGUAGE_CODES.map(code => ({
    code,
    name: getLanguageName(code),
    nativeName: NATIVE_NAMES[code],
    isRightToLeft: getLanguageDirection(code) === 'rtl',
  }));

  expect(appLanguages).toEqual(serverLanguages);
});

test.each([
  ['en', 'German'],
  ['fr', 'Allemand'],
  ['es', 'Alemán'],
  ['ar', 'الألمانية'],
])('has 48 distinct language names in %s', (language, germanName) => {
  expect(new Set(Object.values(languageNames[language])).size).toBe(48);
  expect(languageNames[language].de).toBe(germanName);
});

test('offers all 48 languages while the installed ones are unknown', () => {
  const sections = listLanguageSections(['fr', 'ar'], undefined);

  expect(sections.map(({ name, codes }) => [name, codes.length])).toEqual([
    ['recent', 2],
    ['all', 46],
    ['unavailable', 0],
  ]);
});

test('moves a recent language that is not installed to the unavailable section', () => {
  const [recent, all, unavailable] = listLanguageSections(
    ['fr', 'es'],
    ['es', 'en', 'cs'],
  );

  expect(recent.codes).toEqual(['es']);
  expect(all.codes).toEqual(['cs', 'en']);
  expect(unavailable.codes).toContain('fr');
});

test.each([
  ['12 «مرحبا»', 'auto', 'rtl'],
  ['שלום', 'auto', 'rtl'],
  ['Hello مرحبا', 'auto', 'ltr'],
  ['Mynah مرحبا', 'ar', 'rtl'],
] as const)(
  'lays out %j with source %s as %s',
  (text, sourceLang, direction) => {
    expect(getInputDirection(text, sourceLang)).toBe(direction);
  },
);
