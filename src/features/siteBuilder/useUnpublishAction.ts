import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../storage/StoresContext';
import { unpublishSite } from './publishing';
import type { Publication } from './schemas';

/** Asks first, then unpublishes. */
export function useUnpublishAction(): AsyncAction<[Publication]> {
  const { t } = useTranslation('siteBuilder');
  const stores = useStores();
  const { showToast } = useToast();
  const requestConfirmation = useConfirm();

  return useAsyncAction(async (publication: Publication) => {
    const isConfirmed = await requestConfirmation({
      title: t('unpublish.title', { name: publication.siteName }),
      message: t('unpublish.message'),
      confirmLabel: t('unpublish.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unpublishSite(stores, publication);
      showToast(t('unpublish.done'));
    }
  });
}
