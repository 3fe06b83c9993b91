import { formatISO9075 } from 'date-fns/formatISO9075';
import { i18n } from '../../i18n/i18n';
import type { CsvRow } from '../../utils/csv';
import type { Attempt, Question } from './schemas';
import { countCorrectAnswers, getDurationSeconds } from './scoring';

const SCORE_BIN_COUNT = 10;
const CSV_COLUMNS = [
  'candidate',
  'score',
  'correct',
  'total',
  'startedAt',
  'seconds',
] as const;

export interface MissedQuestion {
  question: Question;
  missCount: number;
  /** The number of attempts that included the question. */
  attemptCount: number;
}

/** Requires at least one attempt. */
export function summarizeScores(attempts: Attempt[]): {
  average: number;
  lowest: number;
  highest: number;
} {
  const scores = attempts.map(({ score }) => score);
  const sum = scores.reduce((total, score) => total + score, 0);
  return {
    average: Math.round(sum / scores.length),
    lowest: Math.min(...scores),
    highest: Math.max(...scores),
  };
}

/** Returns the number of attempts that scored 0–9, 10–19, and so on up to 90–100. */
export function getScoreHistogram(attempts: Attempt[]): number[] {
  const binIndexes = attempts.map(({ score }) =>
    Math.min(Math.floor((score * SCORE_BIN_COUNT) / 100), SCORE_BIN_COUNT - 1),
  );
  return Array.from(
    { length: SCORE_BIN_COUNT },
    (_, binIndex) => binIndexes.filter(index => index === binIndex).length,
  );
}

/** Returns the questions answered wrongly or not at all, most misses first, worded as in the first attempt that has them. */
export function listMissedQuestions(attempts: Attempt[]): MissedQuestion[] {
  const entries = new Map<string, MissedQuestion>();
  for (const { questions, answers } of attempts) {
    questions.forEach((question, index) => {
      const entry = entries.get(question.id) ?? {
        question,
        missCount: 0,
        attemptCount: 0,
      };
      entry.attemptCount += 1;
      entry.missCount += answers[index] === question.correctIndex ? 0 : 1;
      entries.set(question.id, entry);
    });
  }
  return [...entries.values()]
    .filter(({ missCount }) => missCount > 0)
    .sort((first, second) => second.missCount - first.missCount);
}

export function createResultRows(attempts: Attempt[]): CsvRow[] {
  return [
    CSV_COLUMNS.map(column => i18n.t(`cbt:results.columns.${column}`)),
    ...attempts.map(attempt => [
      attempt.candidateName,
      attempt.score,
      countCorrectAnswers(attempt),
      attempt.total,
      formatISO9075(new Date(attempt.startedAt)),
      getDurationSeconds(attempt),
    ]),
  ];
}
