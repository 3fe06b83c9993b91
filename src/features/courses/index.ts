export { findLesson, getCourse } from './content/catalog';
export type { LessonQuestion } from './content/contentTypes';
export { findKeyTerm, type KeyTermMatch } from './content/keyTerms';
export { listQuizQuestions } from './content/subjects';
export { openLesson } from './openLesson';
