import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';
import { MAX_QUESTION_COUNT, type Question } from './schemas';

/** With these lengths, the file of the largest test stays under MAX_TEXT_FILE_BYTE_COUNT. */
export const MAX_LENGTHS = { prompt: 3000, option: 500, explanation: 2000 };

export type QuestionProblem =
  'missingPrompt' | 'emptyOption' | 'missingCorrectOption' | 'tooLong';

export function createBlankQuestion(id: string): Question {
  return {
    id,
    prompt: '',
    options: ['', ''],
    correctIndex: null,
    explanation: '',
  };
}

export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

export function findQuestionProblem({
  prompt,
  options,
  correctIndex,
  explanation,
}: Question): QuestionProblem | null {
  if (prompt.trim() === '') {
    return 'missingPrompt';
  }
  if (options.some(option => option.trim() === '')) {
    return 'emptyOption';
  }
  if (correctIndex === null || correctIndex >= options.length) {
    return 'missingCorrectOption';
  }
  const isTooLong =
    prompt.length > MAX_LENGTHS.prompt ||
    explanation.length > MAX_LENGTHS.explanation ||
    options.some(option => option.length > MAX_LENGTHS.option);
  return isTooLong ? 'tooLong' : null;
}

/** Returns `correctIndex` after the option at `removedIndex` is deleted, or null when that was the correct one. */
export function adjustCorrectIndex(
  correctIndex: number | null,
  removedIndex: number,
): number | null {
  if (correctIndex === null || correctIndex === removedIndex) {
    return null;
  }
  return correctIndex > removedIndex ? correctIndex - 1 : correctIndex;
}

/** Returns the first question that has a problem, with the message that the user sees. */
export function findIncompleteQuestion(
  questions: Question[],
): { id: string; message: string } | null {
  for (const [index, question] of questions.entries()) {
    const problem = findQuestionProblem(question);
    if (problem !== null) {
      const message = i18n.t('cbt:errors.incompleteQuestion', {
        number: index + 1,
        problem: i18n.t(`cbt:problems.${problem}`, MAX_LENGTHS),
      });
      return { id: question.id, message };
    }
  }
  return null;
}

/** Throws the reason why a test with these `questions` cannot be taken or shared. */
export function assertQuestionsComplete(questions: Question[]): void {
  if (questions.length === 0) {
    throw new UserFacingError(i18n.t('cbt:errors.noQuestions'));
  }
  const incompleteQuestion = findIncompleteQuestion(questions);
  if (incompleteQuestion) {
    throw new UserFacingError(incompleteQuestion.message);
  }
}

export function assertQuestionCount(questionCount: number): void {
  if (questionCount > MAX_QUESTION_COUNT) {
    throw new UserFacingError(
      i18n.t('cbt:errors.tooManyQuestions', {
        limit: MAX_QUESTION_COUNT,
        questionCount,
      }),
    );
  }
}
