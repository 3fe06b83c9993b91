import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { THEME_PREFERENCES } from '../../settings/schemas';
import { useSetting, useUpdateSettings } from '../../settings/useSetting';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function ThemeRow(): ReactNode {
  const { t } = useTranslation('settings');
  const selectedTheme = useSetting('theme');
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="contrast-outline"
        label={t('theme.title')}
        valueText={t(`theme.${selectedTheme}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('theme.title')}
          options={THEME_PREFERENCES.map(theme => ({
            label: t(`theme.${theme}`),
            icon: THEME_ICONS[theme],
            isSelected: theme === selectedTheme,
            onPress: () => updateSettings({ theme }),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
