import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getLoadedState } from '../../../storage/loadingSlice';
import { useStores } from '../../../storage/StoresContext';
import { summarizeScores } from '../results';
import type { Quiz } from '../schemas';
import { createSessionStore } from '../sessionStore';
import { useAttempts } from './useRecords';

/** Returns a function that opens `quiz` above the calling screen, to which closing the quiz returns. */
export function useStartQuiz(): (quiz: Quiz) => Promise<void> {
  const stores = useStores();
  const navigation = useAppNavigation();
  return useAsyncAction(async (quiz: Quiz) => {
    const { openQuizSession } = await getLoadedState(
      stores,
      createSessionStore,
    );
    await openQuizSession(quiz);
    navigation.navigate('CbtSession', { testId: quiz.id });
  }).run;
}

/** Returns the highest percentage scored on the quiz, or null while none is known. */
export function useBestQuizScore(quizId: string): number | null {
  const { attempts } = useAttempts(quizId);
  return attempts.length === 0 ? null : summarizeScores(attempts).highest;
}
