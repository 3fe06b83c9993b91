import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { LoadFailedState } from '../../../components/LoadFailedState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStores } from '../../../storage/StoresContext';
import type { SiteProject } from '../schemas';
import { getPage } from '../siteEditor';
import { parsePreviewPageId, renderPreview } from '../sitePreview';

type Preview =
  { status: 'loading' | 'failed' } | { status: 'ready'; html: string };

interface SiteWebViewProps {
  site: SiteProject;
  initialPageId?: string;
}

/** The working site in a card that fills its parent. Links that leave the site open in other apps. */
export function SiteWebView({
  site,
  initialPageId,
}: SiteWebViewProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { WebView, links } = stores.services;
  const [pageId, setPageId] = useState(initialPageId);
  const [preview, setPreview] = useState<Preview>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const openAction = useAsyncAction(links.openUrl);

  useEffect(() => {
    let isCurrent = true;
    renderPreview(stores, site, getPage(site, pageId)).then(
      html => isCurrent && setPreview({ status: 'ready', html }),
      () => isCurrent && setPreview({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [stores, site, pageId, retryCount]);

  function handleNavigationRequest(url: string): boolean {
    const linkedPageId = parsePreviewPageId(url);
    if (linkedPageId === null) {
      void openAction.run(url);
    } else {
      setPageId(linkedPageId);
    }
    return false;
  }

  return (
    <Card style={styles.card}>
      {preview.status === 'loading' && <SkeletonRows />}
      {preview.status === 'failed' && (
        <LoadFailedState onRetry={() => setRetryCount(retryCount + 1)} />
      )}
      {preview.status === 'ready' && (
        <WebView
          source={{ html: preview.html }}
          accessibilityLabel={t('preview')}
          onNavigationRequest={handleNavigationRequest}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
});
