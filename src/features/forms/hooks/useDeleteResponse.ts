import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStores } from '../../../storage/StoresContext';
import { getResponseStoreFactory } from '../responseStore';
import type { FormResponse } from '../schemas';

/** Returns a function that deletes a response and offers Undo. */
export function useDeleteResponse(
  onDeleted?: () => void,
): (response: FormResponse) => Promise<void> {
  const { t } = useTranslation('forms');
  const stores = useStores();
  const { showToast } = useToast();
  return useAsyncAction(async (response: FormResponse) => {
    const store = stores.getStore(getResponseStoreFactory(response.formId));
    const { addResponse, deleteResponse } = store.getState();
    await deleteResponse(response.id);
    onDeleted?.();
    showToast(t('responses.deleted'), { onUndo: () => addResponse(response) });
  }).run;
}
