import { useEffect, useState } from 'react';
import type { SearchOutcome, SearchRequest } from '../search/searchCollection';
import { searchWithFallback } from '../search/searchWithFallback';

const DEBOUNCE_MS = 200;

export interface CompletedSearch extends SearchOutcome {
  request: SearchRequest;
}

/** Returns the latest completed search of the collection, which lags the query while the user types. */
export function useSearch({
  collection,
  query,
  bibleEdition,
}: SearchRequest): CompletedSearch | null {
  const [search, setSearch] = useState<CompletedSearch | null>(null);

  useEffect(() => {
    const request = { collection, query, bibleEdition };
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const outcome = await searchWithFallback(request, controller.signal);
      if (!controller.signal.aborted) {
        setSearch(query === '' ? null : { ...outcome, request });
      }
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [collection, query, bibleEdition]);

  return query !== '' && search?.request.collection === collection
    ? search
    : null;
}
