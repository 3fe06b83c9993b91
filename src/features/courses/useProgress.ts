import {
  useAppStore,
  useLoadState,
  type LoadState,
} from '../../storage/StoresContext';
import { createProgressStore, type ProgressByLessonId } from './progressStore';

export function useProgress(): {
  progressByLessonId: ProgressByLessonId;
  loadState: LoadState;
} {
  return {
    progressByLessonId: useAppStore(
      createProgressStore,
      state => state.progressByLessonId,
    ),
    loadState: useLoadState(createProgressStore),
  };
}
