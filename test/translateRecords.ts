import { randomUUID } from 'node:crypto';
import serverLanguages from '../server/mynah/translation/languages.json';
import type { ApiSchema } from '../src/api/apiTypes';
import type { TranslationLog } from '../src/features/translate/schemas';

export function buildTranslationLog(
  overrides: Partial<TranslationLog> = {},
): TranslationLog {
  return {
    id: randomUUID(),
    sourceLang: 'en',
    targetLang: 'fr',
    input: 'Where is the market?',
    output: 'Où est le marché ?',
    createdAt: '2025-03-14T12:00:00.000Z',
    ...overrides,
  };
}

/** Every language is installed unless `installedCodes` is given. */
export function buildLanguageList(
  installedCodes?: string[],
): ApiSchema<'LanguageList'> {
  return {
    items: serverLanguages.map(language => {
      const isInstalled = installedCodes?.includes(language.code) ?? true;
      return {
        ...language,
        isSourceInstalled: isInstalled,
        isTargetInstalled: isInstalled,
      };
    }),
  };
}
