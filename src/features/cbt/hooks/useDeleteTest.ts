import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ToastProvider';
import { useConfirm } from '../../../components/useConfirm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getLoadedState } from '../../../storage/loadingSlice';
import { useAppStore, useStores } from '../../../storage/StoresContext';
import { getAttemptStoreFactory } from '../attemptStore';
import type { Test } from '../schemas';
import { createTestStore } from '../testStore';

/** Returns a function that asks for confirmation, deletes `test` and shows the list of tests. */
export function useDeleteTest(test: Test): () => Promise<void> {
  const { t } = useTranslation('cbt');
  const stores = useStores();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { hideToast } = useToast();
  const deleteTest = useAppStore(createTestStore, state => state.deleteTest);
  return useAsyncAction(async () => {
    const { attempts } = await getLoadedState(
      stores,
      getAttemptStoreFactory(test.id),
    );
    const isConfirmed = await requestConfirmation({
      title: t('deleteTest.title', { title: test.title }),
      message:
        attempts.length === 0
          ? t('deleteTest.withoutResults')
          : t('deleteTest.withResults', { count: attempts.length }),
      confirmLabel: t('deleteTest.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Its Undo would restore a record of the deleted test.
      hideToast();
      await deleteTest(test.id);
      navigation.popTo('CbtTests');
    }
  }).run;
}
