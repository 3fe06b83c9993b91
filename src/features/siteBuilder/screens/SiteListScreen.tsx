import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { combineLoadStates } from '../../../storage/combineLoadStates';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { NewSiteSheet } from '../components/NewSiteSheet';
import { OrphanedPublications } from '../components/OrphanedPublications';
import { SiteRow } from '../components/SiteRow';
import { createPublicationStore } from '../publicationStore';
import { createSiteStore, sortSites } from '../siteStore';
import { useDeleteSite } from '../useDeleteSite';

export function SiteListScreen(): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const siteLoadState = useLoadState(createSiteStore);
  const publicationLoadState = useLoadState(createPublicationStore);
  const records = useAppStore(createSiteStore, state => state.records);
  const publications = useAppStore(
    createPublicationStore,
    state => state.records,
  );
  const sites = useMemo(() => sortSites(records), [records]);
  const orphans = publications.filter(
    ({ id }) => !sites.some(site => site.id === id),
  );
  const deleteSite = useDeleteSite();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Screen
      title={t('title')}
      loadState={combineLoadStates(siteLoadState, publicationLoadState)}
      footer={
        <Button
          isExpanded
          icon="add"
          label={t('newSite')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      {sites.length + orphans.length === 0 ? (
        <EmptyState
          icon="browsers-outline"
          title={t('emptyTitle')}
          description={t('emptyDescription')}
        />
      ) : (
        <ScreenList
          data={sites}
          keyExtractor={site => site.id}
          renderItem={({ item: site }) => (
            <SiteRow
              site={site}
              publication={publications.find(({ id }) => id === site.id)}
              onDelete={() => deleteSite(site)}
            />
          )}
          ListFooterComponent={
            orphans.length > 0 ? (
              <OrphanedPublications publications={orphans} />
            ) : null
          }
        />
      )}
      {isCreating && <NewSiteSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
