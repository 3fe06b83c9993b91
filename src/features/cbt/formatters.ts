import { i18n } from '../../i18n/i18n';
import { summarizeScores } from './results';
import type { AnswerSheet, Attempt, TestSettings } from './schemas';

/** Returns "0:05", "12:48" or "1:30:00". */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatScore(score: number): string {
  return i18n.t('cbt:score.percentage', { score });
}

export function describeTest(
  questionCount: number,
  timeLimitMin: number,
): string {
  return [
    i18n.t('cbt:questionCount', { count: questionCount }),
    i18n.t('cbt:minutes', { minutes: timeLimitMin }),
  ].join(' · ');
}

export function getCandidateLabel({ candidateName }: AnswerSheet): string {
  return candidateName || i18n.t('cbt:unnamedCandidate');
}

export function describeSettings(settings: TestSettings): string {
  return [
    i18n.t('cbt:minutes', { minutes: settings.timeLimitMin }),
    (settings.shufflesQuestions || settings.shufflesOptions) &&
      i18n.t('cbt:settings.shuffled'),
    settings.isExamMode && i18n.t('cbt:settings.isExamMode.label'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeResults(attempts: Attempt[]): string {
  if (attempts.length === 0) {
    return i18n.t('cbt:results.emptyTitle');
  }
  return [
    i18n.t('cbt:attemptCount', { count: attempts.length }),
    i18n.t('cbt:results.averageOf', {
      score: formatScore(summarizeScores(attempts).average),
    }),
  ].join(' · ');
}
