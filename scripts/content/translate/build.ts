import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES } from '../../../src/features/translate/languages';
import { LANGUAGES } from '../../../src/i18n/languages';

/** Names by interface language that are better known than CLDR's, here "Bangla". */
const NAME_OVERRIDES: Record<string, Record<string, string>> = {
  en: { bn: 'Bengali' },
};

/** Returns the names by language code, with the keys in the alphabetical order of the names. */
function getLanguageNames(interfaceLanguage: string): Record<string, string> {
  const displayNames = new Intl.DisplayNames(interfaceLanguage, {
    type: 'language',
    languageDisplay: 'standard',
  });
  const entries = LANGUAGE_CODES.map(code => {
    const name =
      NAME_OVERRIDES[interfaceLanguage]?.[code] ??
      displayNames.of(code) ??
      code;
    return [code, name.charAt(0).toUpperCase() + name.slice(1)] as const;
  });
  entries.sort(([, first], [, second]) =>
    first.localeCompare(second, interfaceLanguage),
  );
  return Object.fromEntries(entries);
}

/** Writes the language names in each interface language, because Hermes has no `Intl.DisplayNames`. */
export function buildContent(outputDirectory: string): void {
  const entries = LANGUAGES.map(language => [
    language,
    getLanguageNames(language),
  ]);
  writeFileSync(
    path.join(outputDirectory, 'languageNames.json'),
    JSON.stringify(Object.fromEntries(entries)),
  );
}
