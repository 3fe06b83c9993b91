import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '../../i18n/i18n';
import {
  createLoadingSlice,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { createDraft } from './draft';
import { DRAFT_KEY, draftCollection, type Draft } from './schemas';

interface DraftState extends LoadingSlice {
  /** What the translator opens with. */
  savedDraft: Draft;
  saveDraft(draft: Draft): Promise<void>;
}

export function createDraftStore({ records }: Stores): StoreApi<DraftState> {
  return createStore<DraftState>(setState => ({
    ...createLoadingSlice(setState, async () => {
      const savedDraft = await records.getRecord(draftCollection, DRAFT_KEY);
      if (savedDraft) {
        setState({ savedDraft });
      }
    }),
    savedDraft: createDraft(i18n.resolvedLanguage),
    async saveDraft(draft) {
      await records.saveRecord(draftCollection, DRAFT_KEY, draft);
      setState({ savedDraft: draft });
    },
  }));
}
