import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../../../src/i18n/languages';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const TWO_LETTER_CODES = LETTERS.flatMap(first =>
  LETTERS.map(second => first + second),
);

/** An unassigned code maps to undefined, which JSON omits. */
function getCountryNames(language: string): Record<string, string | undefined> {
  const names = new Intl.DisplayNames(language, {
    type: 'region',
    fallback: 'none',
  });
  return Object.fromEntries(
    TWO_LETTER_CODES.map(code => [code, names.of(code)]),
  );
}

/** Writes the country names in each interface language, because Hermes has no `Intl.DisplayNames`. */
export function buildContent(outputDirectory: string): void {
  const entries = LANGUAGES.map(language => [
    language,
    getCountryNames(language),
  ]);
  writeFileSync(
    path.join(outputDirectory, 'countryNames.json'),
    JSON.stringify(Object.fromEntries(entries)),
  );
}
