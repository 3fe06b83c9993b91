import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  useAppStore,
  useLoadState,
  useStores,
  type LoadState,
} from '../../../storage/StoresContext';
import { getAttemptStoreFactory } from '../attemptStore';
import { createExamLockStore, findActiveLock } from '../examLockStore';
import { getQuestionStoreFactory } from '../questionStore';
import type { Attempt, ExamLock, Question, Session, Test } from '../schemas';
import { createSessionStore, findSession } from '../sessionStore';
import { createTestStore, findTest } from '../testStore';

export function useTest(testId: string): Test | undefined {
  return useAppStore(createTestStore, state => findTest(state, testId));
}

export function useExamLock(testId: string): ExamLock | undefined {
  return useAppStore(createExamLockStore, state =>
    findActiveLock(state, testId),
  );
}

export function useSession(testId: string): Session | undefined {
  return useAppStore(createSessionStore, state => findSession(state, testId));
}

/** Unlike `useSession`, it does not render its caller at each answer. */
export function useHasSession(testId: string): boolean {
  return useAppStore(
    createSessionStore,
    state => findSession(state, testId) !== undefined,
  );
}

export function useAttempts(testId: string): {
  attempts: Attempt[];
  loadState: LoadState;
} {
  const factory = getAttemptStoreFactory(testId);
  return {
    attempts: useAppStore(factory, state => state.attempts),
    loadState: useLoadState(factory),
  };
}

/** Follows the questions only while the calling screen is focused, so that typing on a screen above does not render it. */
export function useQuestionsWhileFocused(testId: string): Question[] {
  const store = useStores().getStore(getQuestionStoreFactory(testId));
  const [questions, setQuestions] = useState(store.getState().questions);
  useFocusEffect(
    useCallback(() => {
      setQuestions(store.getState().questions);
      return store.subscribe(state => setQuestions(state.questions));
    }, [store]),
  );
  return questions;
}
