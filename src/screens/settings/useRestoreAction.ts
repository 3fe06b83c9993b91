import { useToast } from '../../components/ToastProvider';
import { useConfirm } from '../../components/useConfirm';
import { COLLECTIONS, FEATURES } from '../../features';
import { restoreBackup, type BackupSummary } from '../../features/backup';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { formatTimestamp } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { useReloadStores, useStores } from '../../storage/StoresContext';

/** Picks a backup, shows what it holds, and on "Replace" restarts the app over its data. */
export function useRestoreAction(): AsyncAction<[]> {
  const stores = useStores();
  const reloadStores = useReloadStores();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();

  function confirmReplace(summary: BackupSummary): Promise<boolean> {
    return requestConfirmation({
      title: i18n.t('backup:confirm.title'),
      message: i18n.t('backup:confirm.message', {
        date: formatTimestamp(summary.createdAt),
        contents: describeContents(summary),
      }),
      confirmLabel: i18n.t('backup:confirm.replace'),
      isDestructive: true,
    });
  }

  return useAsyncAction(async () => {
    const { documentPicker, files } = stores.services;
    const document = await documentPicker.pickDocument();
    if (document === null) {
      return;
    }
    try {
      if (
        await restoreBackup(stores, COLLECTIONS, document.path, confirmReplace)
      ) {
        await reloadStores();
        showToast(i18n.t('backup:restored'));
      }
    } finally {
      await files.deletePath(document.path);
    }
  });
}

/** Returns one line for each tool, with the size of its main collection. */
function describeContents({ recordCounts }: BackupSummary): string {
  const kinds: Record<string, string> = i18n.t('backup:kinds', {
    returnObjects: true,
  });
  const mainCollections = FEATURES.flatMap(({ collections }) =>
    collections.slice(0, 1),
  );
  const lines = mainCollections.flatMap(collection => {
    const kind = kinds[collection.databaseName];
    const recordCount = recordCounts.get(collection);
    return kind && recordCount
      ? [i18n.t('backup:confirm.line', { kind, recordCount })]
      : [];
  });
  return lines.length > 0
    ? lines.join('\n')
    : i18n.t('backup:confirm.onlySettings');
}
