import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createLoadingSlice,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { lessonProgressCollection, type LessonProgress } from './schemas';

export type ProgressByLessonId = ReadonlyMap<string, LessonProgress>;

interface ProgressState extends LoadingSlice {
  progressByLessonId: ProgressByLessonId;
  recordOpening(lessonId: string): Promise<void>;
  setLessonDone(lessonId: string, done: boolean): Promise<void>;
}

export function createProgressStore({
  records,
}: Stores): StoreApi<ProgressState> {
  const mutex = new Mutex();
  return createStore<ProgressState>((setState, getState) => {
    async function loadProgress(): Promise<void> {
      const lessonIds = await records.listKeys(lessonProgressCollection);
      setState({
        progressByLessonId: await records.getRecordsByKey(
          lessonProgressCollection,
          lessonIds,
        ),
      });
    }

    function updateProgress(
      lessonId: string,
      change: Partial<LessonProgress>,
    ): Promise<void> {
      return mutex.runExclusive(async () => {
        await getState().ensureLoaded();
        const { progressByLessonId } = getState();
        const progress: LessonProgress = {
          lessonId,
          done: false,
          doneAt: null,
          openedAt: new Date().toISOString(),
          ...progressByLessonId.get(lessonId),
          ...change,
        };
        await records.saveRecord(lessonProgressCollection, lessonId, progress);
        setState({
          progressByLessonId: new Map(progressByLessonId).set(
            lessonId,
            progress,
          ),
        });
      });
    }

    return {
      ...createLoadingSlice(setState, loadProgress),
      progressByLessonId: new Map(),
      recordOpening: lessonId =>
        updateProgress(lessonId, { openedAt: new Date().toISOString() }),
      setLessonDone: (lessonId, done) =>
        updateProgress(lessonId, {
          done,
          doneAt: done ? new Date().toISOString() : null,
        }),
    };
  });
}
