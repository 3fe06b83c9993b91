import { listCodesByName } from './languageNames';
import type { LanguageCode } from './languages';

interface LanguageSection {
  name: 'recent' | 'all' | 'unavailable';
  codes: LanguageCode[];
}

/**
 * Returns a picker's sections, which together list each language once. While `installedCodes`
 * is unknown, such as offline, no language is marked as unavailable.
 */
export function listLanguageSections(
  recentCodes: LanguageCode[],
  installedCodes: string[] | undefined,
): LanguageSection[] {
  function isAvailable(code: LanguageCode): boolean {
    return installedCodes?.includes(code) ?? true;
  }
  const otherCodes = listCodesByName().filter(
    code => !recentCodes.includes(code),
  );
  return [
    { name: 'recent', codes: recentCodes.filter(isAvailable) },
    { name: 'all', codes: otherCodes.filter(isAvailable) },
    {
      name: 'unavailable',
      codes: [...recentCodes, ...otherCodes].filter(code => !isAvailable(code)),
    },
  ];
}
