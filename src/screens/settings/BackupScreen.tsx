import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useBackupAction, useLastBackupText } from './useBackup';
import { useRestoreAction } from './useRestoreAction';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation('backup');
  const lastBackupText = useLastBackupText();
  const backupAction = useBackupAction();
  const restoreAction = useRestoreAction();
  return (
    <ScrollScreen
      title={t('title')}
      footer={
        <>
          <Button
            isExpanded
            variant="secondary"
            label={t('restore')}
            isBusy={restoreAction.isPending}
            isDisabled={backupAction.isPending}
            onPress={restoreAction.run}
          />
          <Button
            isExpanded
            label={t('backUp')}
            isBusy={backupAction.isPending}
            isDisabled={restoreAction.isPending}
            onPress={backupAction.run}
          />
        </>
      }
    >
      <SettingsGroup>
        <SettingsRow
          icon="time-outline"
          label={lastBackupText ?? t('title')}
          description={t('purpose')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('included.title')}>
        <SettingsRow
          icon="albums-outline"
          label={t('included.records')}
          description={t('included.recordsDetail')}
        />
        <SettingsRow icon="images-outline" label={t('included.files')} />
        <SettingsRow
          icon="key-outline"
          label={t('included.tokens')}
          description={t('included.tokensDetail')}
        />
      </SettingsGroup>
      <Notice icon="phone-portrait-outline" message={t('excluded')} />
    </ScrollScreen>
  );
}
