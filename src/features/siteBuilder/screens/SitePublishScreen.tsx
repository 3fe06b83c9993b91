import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../../api/apiErrors';
import { Button } from '../../../components/Button';
import { NoConnectionNotice } from '../../../components/NoConnection';
import { Notice } from '../../../components/Notice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { describeError } from '../../../i18n/describeError';
import type { RouteProps } from '../../../navigation/routes';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import {
  useAppStore,
  useLoadState,
  useStores,
} from '../../../storage/StoresContext';
import { ExportCard } from '../components/ExportCard';
import { PublicationCard } from '../components/PublicationCard';
import { ReadinessNotice } from '../components/ReadinessNotice';
import { SiteLoader } from '../components/SiteLoader';
import { createPublicationStore } from '../publicationStore';
import { publishSite } from '../publishing';
import { isConfirmedPublication, type SiteProject } from '../schemas';
import { findEmptyPage } from '../siteExport';

export function SitePublishScreen({
  route,
}: RouteProps<'SitePublish'>): ReactNode {
  return (
    <SiteLoader siteId={route.params.siteId}>
      {site => <PublishOptions site={site} />}
    </SiteLoader>
  );
}

function PublishOptions({ site }: { site: SiteProject }): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const stores = useStores();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const loadState = useLoadState(createPublicationStore);
  const storedPublication = useAppStore(createPublicationStore, state =>
    state.records.find(({ id }) => id === site.id),
  );
  const [error, setError] = useState<unknown>(null);
  const publishAction = useAsyncAction(() => {
    setError(null);
    return publishSite(stores, site).then(
      () => showToast(t('publish.done')),
      setError,
    );
  });
  const isPublished = isConfirmedPublication(storedPublication);
  // A first upload that is still running has not lost its response.
  const publication =
    isPublished || !publishAction.isPending ? storedPublication : undefined;
  // Once the site is unpublished, there is no upload to retry.
  const canRetry = isConnectionError(error) && publication !== undefined;

  return (
    <ScrollScreen
      title={t('publish.title')}
      loadState={loadState}
      footer={
        <Button
          isExpanded
          icon="cloud-upload-outline"
          label={t(isPublished ? 'publish.republish' : 'publish.action')}
          isDisabled={!isOnline || findEmptyPage(site) !== null}
          isBusy={publishAction.isPending}
          onPress={publishAction.run}
        />
      }
    >
      {(!isOnline || canRetry) && (
        <NoConnectionNotice
          onRetry={canRetry ? publishAction.run : undefined}
        />
      )}
      {error !== null && !isConnectionError(error) && (
        <Notice tone="danger" message={describeError(error)} />
      )}
      <ReadinessNotice site={site} />
      <PublicationCard site={site} publication={publication} />
      <ExportCard site={site} />
    </ScrollScreen>
  );
}
