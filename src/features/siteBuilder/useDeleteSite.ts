import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppStore, useStores } from '../../storage/StoresContext';
import { listPublications, unpublishSite } from './publishing';
import type { SiteProject } from './schemas';
import { createSiteStore } from './siteStore';

/**
 * Returns a function that asks first, then deletes a site and unpublishes it. A publication that
 * cannot be removed now keeps its record, so the site list offers to unpublish it later.
 */
export function useDeleteSite(
  onDeleted?: () => void,
): (site: SiteProject) => Promise<void> {
  const { t } = useTranslation('siteBuilder');
  const stores = useStores();
  const { showToast } = useToast();
  const requestConfirmation = useConfirm();
  const deleteRecord = useAppStore(
    createSiteStore,
    state => state.deleteRecord,
  );

  return useAsyncAction(async (site: SiteProject) => {
    const publication = (await listPublications(stores)).find(
      ({ id }) => id === site.id,
    );
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle', { name: site.name }),
      message: t(
        publication ? 'deleteSite.publishedMessage' : 'deleteSite.message',
      ),
      confirmLabel: t('deleteSite.action'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await deleteRecord(site.id);
    onDeleted?.();
    if (publication) {
      // Not awaited: a slow server must not block the next deletion.
      unpublishSite(stores, publication).catch(() =>
        showToast(t('deleteSite.stillOnline')),
      );
    }
  }).run;
}
