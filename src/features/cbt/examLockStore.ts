import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createRecordListSlice,
  type RecordListSlice,
} from '../../storage/recordListSlice';
import type { Stores } from '../../storage/stores';
import { examLockCollection, type ExamLock, type Test } from './schemas';

/** A lock expires, so that a forgotten PIN loses no results. */
export const LOCK_DURATION_HOURS = 12;
const LOCK_DURATION_MS = LOCK_DURATION_HOURS * 60 * 60 * 1000;

type ExamLockState = RecordListSlice<ExamLock>;

export function createExamLockStore({
  records,
}: Stores): StoreApi<ExamLockState> {
  return createStore<ExamLockState>((setState, getState) =>
    createRecordListSlice(records, examLockCollection, setState, getState),
  );
}

/** True for an exam whose editor is on this phone. It must be locked before a candidate takes it. */
export function requiresLock({ isExamMode, isImportedExam }: Test): boolean {
  return isExamMode && !isImportedExam;
}

export function findActiveLock(
  { records }: ExamLockState,
  testId: string,
): ExamLock | undefined {
  return records.find(
    ({ id, renewedAt }) =>
      id === testId && Date.now() - Date.parse(renewedAt) < LOCK_DURATION_MS,
  );
}
