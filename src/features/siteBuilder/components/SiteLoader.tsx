import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import type { SiteProject } from '../schemas';
import { createSiteStore } from '../siteStore';

interface SiteLoaderProps {
  siteId: string;
  children(site: SiteProject): ReactNode;
}

/** Renders `children` with the site, or a whole screen while it is loading or missing. */
export function SiteLoader({ siteId, children }: SiteLoaderProps): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const loadState = useLoadState(createSiteStore);
  const site = useAppStore(createSiteStore, state =>
    state.records.find(({ id }) => id === siteId),
  );
  return site ? (
    children(site)
  ) : (
    <Screen title={t('title')} loadState={loadState}>
      <EmptyState icon="trash-outline" title={t('siteMissing')} />
    </Screen>
  );
}
