import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getChildKey, listChildRecords } from '../../storage/childRecords';
import { createWrite, type RecordWrite } from '../../storage/collection';
import {
  createLoadingSlice,
  getLoadedState,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import { createStoreFamily } from '../../storage/storeFamily';
import type { Stores } from '../../storage/stores';
import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { createResponseCountStore } from './responseCountStore';
import { responseCollection, type FormResponse } from './schemas';

interface ResponseState extends LoadingSlice {
  /** Newest first. */
  responses: FormResponse[];
  /** Stores `response` and `relatedWrites` atomically, without loading the other responses. */
  addResponse(
    response: FormResponse,
    relatedWrites?: RecordWrite[],
  ): Promise<void>;
  replaceResponse(response: FormResponse): Promise<void>;
  deleteResponse(responseId: string): Promise<void>;
}

export const getResponseStoreFactory = createStoreFamily(createResponseStore);

function createResponseStore(
  stores: Stores,
  formId: string,
): StoreApi<ResponseState> {
  const { records } = stores;
  // Keeps a load that is in progress from overwriting an added response.
  const mutex = new Mutex();

  function createResponseWrite(response: FormResponse): RecordWrite {
    return createWrite(
      responseCollection,
      getChildKey(formId, response.id),
      response,
    );
  }

  return createStore<ResponseState>((setState, getState) => ({
    ...createLoadingSlice(setState, () =>
      mutex.runExclusive(async () => {
        const responses = await listChildRecords(
          records,
          responseCollection,
          formId,
        );
        setState({ responses: sortNewestFirst(responses) });
      }),
    ),
    responses: [],
    addResponse: (response, relatedWrites = []) =>
      mutex.runExclusive(async () => {
        const { adjustCount } = await getLoadedState(
          stores,
          createResponseCountStore,
        );
        await records.saveGroup([
          createResponseWrite(response),
          ...relatedWrites,
        ]);
        setState({
          responses: sortNewestFirst([response, ...getState().responses]),
        });
        adjustCount(formId, 1);
      }),
    async replaceResponse(response) {
      await records.saveGroup([createResponseWrite(response)]);
      setState({
        responses: getState().responses.map(current =>
          current.id === response.id ? response : current,
        ),
      });
    },
    async deleteResponse(responseId) {
      const { adjustCount } = await getLoadedState(
        stores,
        createResponseCountStore,
      );
      await records.deleteRecords(responseCollection, [
        getChildKey(formId, responseId),
      ]);
      const { responses } = getState();
      const remainingResponses = responses.filter(
        ({ id }) => id !== responseId,
      );
      setState({ responses: remainingResponses });
      adjustCount(formId, remainingResponses.length - responses.length);
    },
  }));
}
