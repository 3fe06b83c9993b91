import { createStore, type StoreApi } from 'zustand/vanilla';
import { countRecordsByParent } from '../../storage/childRecords';
import {
  createLoadingSlice,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { responseCollection } from './schemas';

interface ResponseCountState extends LoadingSlice {
  /** By form ID. */
  counts: Record<string, number>;
  adjustCount(formId: string, difference: number): void;
}

/** Counts responses from their keys, so that listing and filling forms reads none of them. */
export function createResponseCountStore({
  records,
}: Stores): StoreApi<ResponseCountState> {
  return createStore<ResponseCountState>(setState => ({
    ...createLoadingSlice(setState, async () =>
      setState({
        counts: await countRecordsByParent(records, responseCollection),
      }),
    ),
    counts: {},
    adjustCount: (formId, difference) =>
      setState(({ counts }) => ({
        counts: { ...counts, [formId]: (counts[formId] ?? 0) + difference },
      })),
  }));
}
