import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { RouteProps } from '../../../navigation/routes';
import { SiteLoader } from '../components/SiteLoader';
import { SiteWebView } from '../components/SiteWebView';

const FRAME_MARGIN = 6;

export function SitePreviewScreen({
  route,
}: RouteProps<'SitePreview'>): ReactNode {
  const { t } = useTranslation();
  const { contentPadding } = useScreenLayout(FRAME_MARGIN);
  const paddingBottom = useSafeAreaInsets().bottom + FRAME_MARGIN;
  return (
    <SiteLoader siteId={route.params.siteId}>
      {site => (
        <Screen title={t('preview')}>
          <Column isExpanded style={[contentPadding, { paddingBottom }]}>
            <SiteWebView site={site} initialPageId={route.params.pageId} />
          </Column>
        </Screen>
      )}
    </SiteLoader>
  );
}
