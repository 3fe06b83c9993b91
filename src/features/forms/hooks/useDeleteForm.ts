import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ToastProvider';
import { useConfirm } from '../../../components/useConfirm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore } from '../../../storage/StoresContext';
import { createFormStore } from '../formStore';
import type { Form } from '../schemas';
import { useResponseCount } from './useRecords';

/** Returns a function that asks for confirmation, deletes the form and shows the list of forms. */
export function useDeleteForm({ id, title }: Form): () => Promise<void> {
  const { t } = useTranslation('forms');
  const count = useResponseCount(id);
  const deleteForm = useAppStore(createFormStore, state => state.deleteForm);
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { hideToast } = useToast();
  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deleteForm.title', { title }),
      message:
        count === 0
          ? t('deleteForm.withoutResponses')
          : t('deleteForm.withResponses', { count }),
      confirmLabel: t('deleteForm.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Its Undo would restore a response to the deleted form.
      hideToast();
      await deleteForm(id);
      navigation.popTo('FormList');
    }
  }).run;
}
