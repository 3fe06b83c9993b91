import { i18n } from '../../../i18n/i18n';
import type { Stores } from '../../../storage/stores';
import type { SearchGroup, SearchResult } from '../../featureDefinition';
import { getBook } from '../content/catalog';
import { COLLECTION_IDS } from '../content/contentTypes';
import { getLocationId } from '../content/locations';
import { openReader } from '../openReader';
import { getBibleEdition } from '../stores';
import { findShortcuts, type Shortcut } from './shortcuts';

function createResult({ location, title, subtitle }: Shortcut): SearchResult {
  return {
    id: getLocationId(location),
    title,
    subtitle,
    openResult: navigation => openReader(navigation, location),
  };
}

/** Finds scripture by reference, and stories and speeches by title or subject. */
export async function findSearchResults(
  query: string,
  stores: Stores,
): Promise<SearchGroup[]> {
  const bibleEdition = await getBibleEdition(stores);
  return COLLECTION_IDS.map(collection => ({
    title: i18n.t(`library:collections.${collection}`),
    results: findShortcuts({ collection, query, bibleEdition })
      .filter(
        ({ location }) => getBook(location.bookId).collection === collection,
      )
      .map(createResult),
  })).filter(group => group.results.length > 0);
}
