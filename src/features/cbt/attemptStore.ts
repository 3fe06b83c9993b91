import { createStore, type StoreApi } from 'zustand/vanilla';
import { getChildKey, listChildRecords } from '../../storage/childRecords';
import {
  createLoadingSlice,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import { createStoreFamily } from '../../storage/storeFamily';
import type { Stores } from '../../storage/stores';
import { attemptCollection, type Attempt } from './schemas';
import { attachQuestions } from './snapshots';

interface AttemptState extends LoadingSlice {
  /** Newest first. */
  attempts: Attempt[];
  /** Requires that the attempt's snapshot is stored. */
  saveAttempt(attempt: Attempt): Promise<void>;
  deleteAttempt(attemptId: string): Promise<void>;
}

export const getAttemptStoreFactory = createStoreFamily(createAttemptStore);

function createAttemptStore(
  { records }: Stores,
  testId: string,
): StoreApi<AttemptState> {
  return createStore<AttemptState>((setState, getState) => {
    function setAttempts(attempts: Attempt[]): void {
      attempts.sort(
        (first, second) =>
          Date.parse(second.startedAt) - Date.parse(first.startedAt),
      );
      setState({ attempts });
    }

    function listOtherAttempts(attemptId: string): Attempt[] {
      return getState().attempts.filter(({ id }) => id !== attemptId);
    }

    return {
      ...createLoadingSlice(setState, async () => {
        const attempts = await listChildRecords(
          records,
          attemptCollection,
          testId,
        );
        setAttempts(await attachQuestions(records, attempts));
      }),
      attempts: [],
      async saveAttempt(attempt) {
        const key = getChildKey(testId, attempt.id);
        await records.saveRecord(attemptCollection, key, attempt);
        setAttempts([attempt, ...listOtherAttempts(attempt.id)]);
      },
      async deleteAttempt(attemptId) {
        const key = getChildKey(testId, attemptId);
        await records.deleteRecords(attemptCollection, [key]);
        setAttempts(listOtherAttempts(attemptId));
      },
    };
  });
}
