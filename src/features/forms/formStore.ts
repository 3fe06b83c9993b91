import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteChildRecords } from '../../storage/childRecords';
import {
  createRecordListSlice,
  type RecordListSlice,
} from '../../storage/recordListSlice';
import type { Stores } from '../../storage/stores';
import {
  draftCollection,
  formCollection,
  responseCollection,
  type Form,
} from './schemas';

interface FormState extends RecordListSlice<Form> {
  /** Also deletes the form's responses and draft. */
  deleteForm(formId: string): Promise<void>;
}

export function createFormStore({ records }: Stores): StoreApi<FormState> {
  return createStore<FormState>((setState, getState) => ({
    ...createRecordListSlice(records, formCollection, setState, getState),
    async deleteForm(formId) {
      // The form goes last, so that an interruption leaves no response that the user cannot reach.
      await deleteChildRecords(records, responseCollection, formId);
      await records.deleteRecords(draftCollection, [formId]);
      await getState().deleteRecord(formId);
    },
  }));
}
