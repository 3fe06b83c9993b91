import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getChildKey } from '../../storage/childRecords';
import { createWrite, type RecordWrite } from '../../storage/collection';
import {
  createLoadingSlice,
  getLoadedState,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import type { RecordStorage } from '../../storage/RecordStorage';
import type { Stores } from '../../storage/stores';
import { getAttemptStoreFactory } from './attemptStore';
import { attemptCollection, sessionCollection } from './schemas';
import type { Question, Quiz, Session } from './schemas';
import { createSession, finishSession, type SessionSource } from './session';
import {
  attachQuestions,
  createSnapshotWrites,
  getSnapshotId,
} from './snapshots';
import { advanceTimer, hasExpired, startTimer } from './timer';

interface SessionState extends LoadingSlice {
  /** At most one for each test or quiz. */
  sessions: Session[];
  startSession(
    source: SessionSource,
    questions: Question[],
    candidateName: string,
  ): Promise<void>;
  /** Resumes the quiz's session, without counting the time since it was left, or starts one. */
  openQuizSession(quiz: Quiz): Promise<void>;
  /** Stores the elapsed time, and applies `update` unless the session has expired. */
  updateSession(
    testId: string,
    update?: (session: Session) => Session,
  ): Promise<void>;
  /** Replaces the session with an attempt that has the same `id`. */
  submitSession(testId: string): Promise<void>;
}

export function createSessionStore(stores: Stores): StoreApi<SessionState> {
  const { records } = stores;
  const mutex = new Mutex();

  return createStore<SessionState>((setState, getState) => {
    function listOtherSessions(testId: string): Session[] {
      return getState().sessions.filter(session => session.testId !== testId);
    }

    async function saveSession(
      session: Session,
      snapshotWrites: RecordWrite[] = [],
    ): Promise<void> {
      await records.saveGroup([
        ...snapshotWrites,
        createWrite(sessionCollection, session.testId, session),
      ]);
      setState({ sessions: [...listOtherSessions(session.testId), session] });
    }

    /** Does nothing when the session has already been submitted. */
    function runWithSession(
      testId: string,
      operation: (session: Session) => Promise<void>,
    ): Promise<void> {
      return mutex.runExclusive(async () => {
        const session = findSession(getState(), testId);
        if (session) {
          await operation(session);
        }
      });
    }

    return {
      ...createLoadingSlice(setState, async () =>
        setState({ sessions: await readOpenSessions(records) }),
      ),
      sessions: [],
      startSession: (source, questions, candidateName) =>
        mutex.runExclusive(() => {
          const session = createSession(source, questions, candidateName);
          return saveSession(session, createSnapshotWrites(session));
        }),
      openQuizSession: quiz =>
        findSession(getState(), quiz.id)?.snapshotId ===
        getSnapshotId(quiz.questions)
          ? runWithSession(quiz.id, session =>
              saveSession({
                ...session,
                timer: startTimer(session.timer.elapsedMs),
              }),
            )
          : getState().startSession(quiz, quiz.questions, ''),
      updateSession: (testId, update) =>
        runWithSession(testId, session => {
          const nextSession =
            update && !hasExpired(session) ? update(session) : session;
          return saveSession({
            ...nextSession,
            timer: advanceTimer(session.timer),
          });
        }),
      submitSession: testId =>
        runWithSession(testId, async session => {
          const { saveAttempt } = await getLoadedState(
            stores,
            getAttemptStoreFactory(testId),
          );
          await saveAttempt(finishSession(session));
          // The attempt is stored, and readOpenSessions ignores a session that this fails to delete.
          await records
            .deleteRecords(sessionCollection, [testId])
            .catch(() => undefined);
          setState({ sessions: listOtherSessions(testId) });
        }),
    };
  });
}

export function findSession(
  { sessions }: SessionState,
  testId: string,
): Session | undefined {
  return sessions.find(session => session.testId === testId);
}

/** Returns the stored sessions that have no attempt. */
async function readOpenSessions(records: RecordStorage): Promise<Session[]> {
  const sessions = await records.listRecords(sessionCollection);
  const attempts = await records.getRecords(
    attemptCollection,
    sessions.map(({ testId, id }) => getChildKey(testId, id)),
  );
  const submittedIds = new Set(attempts.map(({ id }) => id));
  return attachQuestions(
    records,
    sessions.filter(({ id }) => !submittedIds.has(id)),
  );
}
