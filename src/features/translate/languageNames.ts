import languageNames from '../../generated/translate/languageNames.json';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/languages';
import { AUTO_DETECT, type LanguageCode, type SourceCode } from './languages';

function getNamesByCode(): Record<LanguageCode, string> {
  return languageNames[i18n.resolvedLanguage as Language];
}

/** Returns the name of `code` in the interface language. */
export function getLanguageName(code: SourceCode): string {
  return code === AUTO_DETECT
    ? i18n.t('translate:languages.autoDetect')
    : getNamesByCode()[code];
}

/** Returns every language code, in the alphabetical order of the interface language. */
export function listCodesByName(): LanguageCode[] {
  return Object.keys(getNamesByCode()) as LanguageCode[];
}
