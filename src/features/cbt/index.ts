export { useBestQuizScore, useStartQuiz } from './hooks/useQuiz';
export type { Quiz } from './schemas';
