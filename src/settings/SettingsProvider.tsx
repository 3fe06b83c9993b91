import { useLayoutEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { i18n } from '../i18n/i18n';
import { resolveLanguageTag } from '../i18n/languages';
import { useServices } from '../services/ServicesContext';
import { useLoadState } from '../storage/StoresContext';
import { ThemeProvider } from '../theme/ThemeProvider';
import { createSettingsStore } from './settingsStore';
import { useSetting } from './useSetting';

/** Loads the settings, and renders `children` once the stored language and theme apply. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { locale } = useServices();
  const { status } = useLoadState(createSettingsStore);
  const theme = useSetting('theme');
  const language = useSetting('language');
  const [isLanguageApplied, setIsLanguageApplied] = useState(false);

  useLayoutEffect(() => {
    if (status === 'ready') {
      // Synchronous, because every language is bundled.
      void i18n.changeLanguage(
        resolveLanguageTag(language, locale.getLanguageTags()),
      );
      setIsLanguageApplied(true);
    }
  }, [status, language, locale]);

  if (status === 'failed') {
    throw new Error('Reading the settings record failed');
  }
  return (
    isLanguageApplied && (
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    )
  );
}
