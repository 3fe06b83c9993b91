import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SettingsRow';
import { useSetting, useUpdateSettings } from '../../settings/useSetting';

export function CrashReportingRow(): ReactNode {
  const { t } = useTranslation('settings');
  const isEnabled = useSetting('isCrashReportingEnabled');
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="bug-outline"
      label={t('crashReporting.title')}
      description={t('crashReporting.description')}
      isOn={isEnabled}
      onChange={isCrashReportingEnabled =>
        updateSettings({ isCrashReportingEnabled })
      }
    />
  );
}
