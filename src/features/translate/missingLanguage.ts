import { i18n } from '../../i18n/i18n';
import { getLanguageName } from './languageNames';
import { AUTO_DETECT } from './languages';
import type { InstalledLanguages } from './queries';
import type { Draft } from './schemas';

/** Returns why the server cannot translate the draft's pair, or null when it has both languages. */
export function describeMissingLanguage(
  { sourceLang, targetLang }: Draft,
  installed: InstalledLanguages,
): string | null {
  if (installed.target.length === 0) {
    return i18n.t('translate:missing.all');
  }
  if (sourceLang !== AUTO_DETECT && !installed.source.includes(sourceLang)) {
    return i18n.t('translate:missing.source', {
      language: getLanguageName(sourceLang),
    });
  }
  if (!installed.target.includes(targetLang)) {
    return i18n.t('translate:missing.target', {
      language: getLanguageName(targetLang),
    });
  }
  return null;
}
