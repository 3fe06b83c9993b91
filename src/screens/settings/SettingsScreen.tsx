import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { EnhancedRepliesRow } from '../../features/chat';
import type { RouteProps } from '../../navigation/routes';
import { APP_VERSION } from '../../utils/appVersion';
import { CrashReportingRow } from './CrashReportingRow';
import { CurrencyRow } from './CurrencyRow';
import { LanguageRow } from './LanguageRow';
import { ThemeRow } from './ThemeRow';
import { useLastBackupText } from './useBackup';

export function SettingsScreen({
  navigation,
}: RouteProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'backup']);
  const lastBackupText = useLastBackupText();
  return (
    <ScrollScreen title={t('title')}>
      <SettingsGroup title={t('groups.general')}>
        <ThemeRow />
        <LanguageRow />
        <CurrencyRow />
      </SettingsGroup>
      <SettingsGroup title={t('groups.privacy')}>
        <EnhancedRepliesRow />
        <CrashReportingRow />
      </SettingsGroup>
      <SettingsGroup title={t('groups.data')}>
        <SettingsRow
          icon="archive-outline"
          label={t('backup:title')}
          description={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <SettingsRow
          isDestructive
          icon="trash-outline"
          label={t('clear.title')}
          onPress={() => navigation.navigate('ClearData')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="information-circle-outline"
          label={t('about.title')}
          valueText={APP_VERSION}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
