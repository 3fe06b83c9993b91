import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createHistorySlice,
  type HistorySlice,
} from '../../storage/historySlice';
import type { Stores } from '../../storage/stores';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { createQueryMatcher } from '../../utils/textSearch';
import {
  translationLogCollection,
  type Translation,
  type TranslationLog,
} from './schemas';

interface HistoryState extends HistorySlice<Translation> {
  clearHistory(): Promise<void>;
}

export function createHistoryStore({
  records,
}: Stores): StoreApi<HistoryState> {
  return createStore<HistoryState>((setState, getState) => ({
    ...createHistorySlice<Translation>(
      records,
      translationLogCollection,
      setState,
      getState,
    ),
    async clearHistory() {
      const ids = getState().records.map(log => log.id);
      await records.deleteRecords(translationLogCollection, ids);
      setState({ records: [] });
    },
  }));
}

/** Returns the translations whose input or output matches `query`, newest first. */
export function findTranslations(
  logs: TranslationLog[],
  query: string,
): TranslationLog[] {
  const matchesQuery = createQueryMatcher(query);
  return sortNewestFirst(
    logs.filter(log => matchesQuery(log.input, log.output)),
  );
}
