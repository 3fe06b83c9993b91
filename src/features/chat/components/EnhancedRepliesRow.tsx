import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SwitchRow } from '../../../components/SettingsRow';
import { useSetting, useUpdateSettings } from '../../../settings/useSetting';
import { useIsModelMissing } from '../useEnhancedReplies';

export function EnhancedRepliesRow(): ReactNode {
  const { t } = useTranslation('chat');
  const isEnabled = useSetting('areEnhancedRepliesEnabled');
  const updateSettings = useUpdateSettings();
  // While the setting is off, opening Settings sends no request.
  const isModelMissing = useIsModelMissing({ shouldFetch: isEnabled });
  return (
    <>
      <SwitchRow
        icon="sparkles-outline"
        label={t('enhanced.title')}
        description={t('enhanced.description')}
        isOn={isEnabled}
        onChange={areEnhancedRepliesEnabled =>
          updateSettings({ areEnhancedRepliesEnabled })
        }
      />
      {isEnabled && isModelMissing && (
        <SettingsRow
          icon="cloud-offline-outline"
          label={t('enhanced.unavailable')}
          description={t('enhanced.unavailableHint')}
        />
      )}
    </>
  );
}
