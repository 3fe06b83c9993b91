import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { createQueryMatcher } from '../../utils/textSearch';
import type { SearchGroup, SearchResult } from '../featureDefinition';
import { createSiteStore, sortSites } from './siteStore';

/** Finds sites by their name and page titles. */
export async function findSearchResults(
  query: string,
  stores: Stores,
): Promise<SearchGroup[]> {
  const { records } = await getLoadedState(stores, createSiteStore);
  const matchesQuery = createQueryMatcher(query);
  const results = sortSites(records)
    .filter(site =>
      matchesQuery(site.name, ...site.pages.map(page => page.title)),
    )
    .map((site): SearchResult => ({
      id: site.id,
      title: site.name,
      subtitle: i18n.t('siteBuilder:pageCount', { count: site.pages.length }),
      openResult: navigation =>
        navigation.navigate('SiteEditor', { siteId: site.id }),
    }));
  return [{ title: i18n.t('siteBuilder:sites'), results }];
}
