import { createId } from '../../utils/createId';
import type { Attempt, Question, Session } from './schemas';
import { createAttempt } from './scoring';
import { getSnapshotId } from './snapshots';
import { getElapsedMs, startTimer } from './timer';

/** The test or quiz that a session runs. */
export interface SessionSource {
  id: string;
  title: string;
  timeLimitMin?: number;
  shufflesQuestions?: boolean;
  shufflesOptions?: boolean;
}

export function createSession(
  source: SessionSource,
  questions: Question[],
  candidateName: string,
): Session {
  const pages = questions.map(({ options }, questionIndex) => {
    const indexes = [...options.keys()];
    const optionIndexes = source.shufflesOptions
      ? shuffleItems(indexes)
      : indexes;
    return { questionIndex, optionIndexes, isFlagged: false };
  });
  return {
    id: createId(),
    testId: source.id,
    title: source.title,
    snapshotId: getSnapshotId(questions),
    questions,
    candidateName,
    answers: questions.map(() => null),
    startedAt: new Date().toISOString(),
    timeLimitMin: source.timeLimitMin ?? null,
    timer: startTimer(),
    pages: source.shufflesQuestions ? shuffleItems(pages) : pages,
    pageIndex: 0,
  };
}

export function setAnswer(
  session: Session,
  questionIndex: number,
  optionIndex: number,
): Session {
  const answers = [...session.answers];
  answers[questionIndex] = optionIndex;
  return { ...session, answers };
}

export function toggleFlag(session: Session): Session {
  const pages = session.pages.map((page, index) =>
    index === session.pageIndex
      ? { ...page, isFlagged: !page.isFlagged }
      : page,
  );
  return { ...session, pages };
}

/** `finishedAt` comes from the timer, so neither a late reopening nor a changed clock distorts the time taken. */
export function finishSession(session: Session): Attempt {
  const finishedAtMs = Date.parse(session.startedAt) + getElapsedMs(session);
  return createAttempt(session, new Date(finishedAtMs).toISOString());
}

function shuffleItems<Item>(items: Item[]): Item[] {
  return items
    .map(item => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
