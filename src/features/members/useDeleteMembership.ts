import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useConfirm } from '../../components/useConfirm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../storage/StoresContext';
import { deleteMembership } from './membership';

/** Asks for confirmation, deletes the membership and returns to Home. */
export function useDeleteMembership(): AsyncAction<[]> {
  const { t } = useTranslation('members');
  const stores = useStores();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();
  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.warning'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteMembership(stores);
      navigation.popTo('Home');
      showToast(t('deletion.done'));
    }
  });
}
