import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../../api/callApi';
import { SettingsRow, SwitchRow } from '../../../components/SettingsRow';
import { useServices } from '../../../services/ServicesContext';
import { useSetting, useUpdateSettings } from '../../../settings/useSetting';

export function EnhancedRepliesRow(): ReactNode {
  const { t } = useTranslation('chat');
  const { api } = useServices();
  const isEnabled = useSetting('areEnhancedRepliesEnabled');
  const updateSettings = useUpdateSettings();
  // While the setting is off, opening Settings sends no request.
  const { data: status } = useQuery({
    queryKey: ['chatStatus'],
    queryFn: ({ signal }) => callApi(api, 'getChatStatus', { signal }),
    enabled: isEnabled,
  });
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
      {isEnabled && status?.isAvailable === false && (
        <SettingsRow
          icon="cloud-offline-outline"
          label={t('enhanced.unavailable')}
          description={t('enhanced.unavailableHint')}
        />
      )}
    </>
  );
}
