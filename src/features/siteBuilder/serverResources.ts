import { i18n } from '../../i18n/i18n';
import type { Stores } from '../../storage/stores';
import type { ServerResource } from '../featureDefinition';
import { listPublications, unpublishSite } from './publishing';

export async function listServerResources(
  stores: Stores,
): Promise<ServerResource[]> {
  return (await listPublications(stores)).map(publication => ({
    id: publication.id,
    name: publication.siteName,
    kind: i18n.t('siteBuilder:publishedSite'),
    deletionWarning: i18n.t('siteBuilder:unpublish.message'),
    deleteResource: () => unpublishSite(stores, publication),
  }));
}
