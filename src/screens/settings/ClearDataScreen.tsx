import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { SECRET_KEYS } from '../../features';
import { clearLocalData } from '../../features/backup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReloadStores, useStores } from '../../storage/StoresContext';
import { normalizeSearchText } from '../../utils/textSearch';
import { ServerDataGroup } from './ServerDataGroup';
import { useBackupAction, useLastBackupText } from './useBackup';

export function ClearDataScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const stores = useStores();
  const reloadStores = useReloadStores();
  const { showToast } = useToast();
  const lastBackupText = useLastBackupText();
  const backupAction = useBackupAction();
  const [typedWord, setTypedWord] = useState('');
  const expectedWord = t('clear.word');
  const isConfirmed =
    normalizeSearchText(typedWord.trim()) === normalizeSearchText(expectedWord);

  const clearAction = useAsyncAction(async () => {
    await clearLocalData(stores, SECRET_KEYS);
    await reloadStores();
    showToast(t('clear.done'));
  });

  return (
    <ScrollScreen
      title={t('clear.title')}
      footer={
        <Button
          isExpanded
          variant="danger"
          label={t('clear.submit')}
          isDisabled={!isConfirmed || backupAction.isPending}
          isBusy={clearAction.isPending}
          onPress={clearAction.run}
        />
      }
    >
      <Notice tone="danger" message={t('clear.warning')} />
      <SettingsGroup>
        <SettingsRow
          icon="archive-outline"
          label={t('clear.backUpFirst')}
          description={
            backupAction.isPending ? t('clear.backingUp') : lastBackupText
          }
          onPress={backupAction.run}
        />
      </SettingsGroup>
      <ServerDataGroup />
      <TextField
        label={t('clear.prompt', { word: expectedWord })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedWord}
        onChangeText={setTypedWord}
      />
    </ScrollScreen>
  );
}
