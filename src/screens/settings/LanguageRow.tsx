import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { LANGUAGE_PREFERENCES } from '../../i18n/languages';
import { useSetting, useUpdateSettings } from '../../settings/useSetting';

const NATIVE_NAMES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  ar: 'العربية',
};

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('settings');
  const selectedLanguage = useSetting('language');
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const labels = { ...NATIVE_NAMES, system: t('language.system') };
  return (
    <>
      <SettingsRow
        icon="language-outline"
        label={t('language.title')}
        valueText={labels[selectedLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('language.title')}
          description={t('language.description')}
          options={LANGUAGE_PREFERENCES.map(language => ({
            label: labels[language],
            isSelected: language === selectedLanguage,
            onPress: () => updateSettings({ language }),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
