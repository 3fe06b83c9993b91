import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppStore } from '../../storage/StoresContext';
import { createAppProjectStore } from './appProjectStore';
import type { AppProject } from './schemas';

/** Returns a function that asks first, then deletes an app project and its icon. */
export function useDeleteApp(
  onDeleted?: () => void,
): (app: AppProject) => Promise<void> {
  const { t } = useTranslation('appBuilder');
  const requestConfirmation = useConfirm();
  const deleteRecord = useAppStore(
    createAppProjectStore,
    state => state.deleteRecord,
  );

  return useAsyncAction(async (app: AppProject) => {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: app.name }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(app.id);
      onDeleted?.();
    }
  }).run;
}
