import { combineLoadStates } from '../../../storage/combineLoadStates';
import {
  useAppStore,
  useLoadState,
  type LoadState,
} from '../../../storage/StoresContext';
import { createFormStore } from '../formStore';
import { createResponseCountStore } from '../responseCountStore';
import { getResponseStoreFactory } from '../responseStore';
import type { Form, FormResponse } from '../schemas';

/** Loads the forms and their response counts. */
export function useFormsLoadState(): LoadState {
  return combineLoadStates(
    useLoadState(createFormStore),
    useLoadState(createResponseCountStore),
  );
}

export function useStoredForm(formId: string): Form | undefined {
  return useAppStore(createFormStore, state =>
    state.records.find(({ id }) => id === formId),
  );
}

export function useResponseCount(formId: string): number {
  return useAppStore(
    createResponseCountStore,
    state => state.counts[formId] ?? 0,
  );
}

export function useStoredResponse(
  formId: string,
  responseId: string,
): FormResponse | undefined {
  return useAppStore(getResponseStoreFactory(formId), state =>
    state.responses.find(({ id }) => id === responseId),
  );
}
