import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWrite } from '../../storage/collection';
import {
  createLoadingSlice,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import { createStoreFamily } from '../../storage/storeFamily';
import type { Stores } from '../../storage/stores';
import { createId } from '../../utils/createId';
import { getResponseStoreFactory } from './responseStore';
import { draftCollection, type Answers, type Inputs } from './schemas';

interface DraftState extends LoadingSlice {
  inputs: Inputs;
  saveDraft(inputs: Inputs): Promise<void>;
  /** Stores a response and empties the draft in one write, so that an interruption cannot duplicate it. */
  submitDraft(values: Answers): Promise<void>;
}

export const getDraftStoreFactory = createStoreFamily(createDraftStore);

function createDraftStore(
  stores: Stores,
  formId: string,
): StoreApi<DraftState> {
  const { records } = stores;
  return createStore<DraftState>(setState => ({
    ...createLoadingSlice(setState, async () => {
      const draft = await records.getRecord(draftCollection, formId);
      setState({ inputs: draft?.inputs ?? {} });
    }),
    inputs: {},
    async saveDraft(inputs) {
      await records.saveRecord(draftCollection, formId, { inputs });
      setState({ inputs });
    },
    async submitDraft(values) {
      const responseStore = stores.getStore(getResponseStoreFactory(formId));
      const response = {
        id: createId(),
        formId,
        values,
        createdAt: new Date().toISOString(),
      };
      const emptyDraft = { inputs: {} };
      await responseStore
        .getState()
        .addResponse(response, [
          createWrite(draftCollection, formId, emptyDraft),
        ]);
      setState(emptyDraft);
    },
  }));
}
