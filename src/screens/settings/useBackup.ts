import { useTranslation } from 'react-i18next';
import { COLLECTIONS } from '../../features';
import { createBackupLogStore, shareBackup } from '../../features/backup';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { formatTimestamp } from '../../i18n/formatters';
import {
  useAppStore,
  useLoadState,
  useStores,
} from '../../storage/StoresContext';

export function useBackupAction(): AsyncAction<[]> {
  const stores = useStores();
  return useAsyncAction(() => shareBackup(stores, COLLECTIONS));
}

/** Returns undefined until the date has been read. */
export function useLastBackupText(): string | undefined {
  const { t } = useTranslation('backup');
  const { status } = useLoadState(createBackupLogStore);
  const lastBackupAt = useAppStore(
    createBackupLogStore,
    state => state.lastBackupAt,
  );
  if (status !== 'ready') {
    return undefined;
  }
  return lastBackupAt === null
    ? t('neverBackedUp')
    : t('lastBackup', { date: formatTimestamp(lastBackupAt) });
}
