import { getAttemptStoreFactory } from '../../../src/features/cbt/attemptStore';
import {
  serializeFile,
  TEST_FILE_FORMAT,
} from '../../../src/features/cbt/fileFormats';
import { createImportPlan } from '../../../src/features/cbt/importQuestions';
import { getQuestionStoreFactory } from '../../../src/features/cbt/questionStore';
import {
  getScoreHistogram,
  listMissedQuestions,
} from '../../../src/features/cbt/results';
import { snapshotCollection } from '../../../src/features/cbt/schemas';
import { calculateScore } from '../../../src/features/cbt/scoring';
import { findTests } from '../../../src/features/cbt/search';
import { createSession, setAnswer } from '../../../src/features/cbt/session';
import { createSessionStore } from '../../../src/features/cbt/sessionStore';
import { getSnapshotId } from '../../../src/features/cbt/snapshots';
import { createTestStore } from '../../../src/features/cbt/testStore';
import { getLoadedState } from '../../../src/storage/loadingSlice';
import { createStores } from '../../../src/storage/stores';
import {
  buildAttempt,
  buildQuestions,
  buildTestSettings,
} from '../../../test/cbtRecords';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { readRecords } from '../../../test/records';

async function startStoredSession(questions = buildQuestions(3)) {
  const services = {
    storage: createFakeStorage(),
    files: createFakeFileSystem(),
  };
  const stores = await createStores(services);
  const { createTest } = await getLoadedState(stores, createTestStore);
  const storedTest = await createTest(buildTestSettings(), questions);
  const sessionState = await getLoadedState(stores, createSessionStore);
  await sessionState.startSession(storedTest, questions, 'Ada');
  return { ...sessionState, services, stores, storedTest, questions };
}

test.each([
  [23, 40, 58],
  [1, 3, 33],
  [2, 3, 67],
  [0, 5, 0],
])('scores %i of %i as %i', (correctCount, questionCount, expected) => {
  expect(calculateScore(correctCount, questionCount)).toBe(expected);
});

test('shuffles the questions into a permutation', () => {
  const questions = buildQuestions(40);

  const { pages } = createSession(
    buildTestSettings({ shufflesQuestions: true }),
    questions,
    '',
  );

  const order = pages.map(page => page.questionIndex);
  expect(order).not.toEqual([...questions.keys()]);
  expect(new Set(order)).toEqual(new Set(questions.keys()));
});

test('ranks questions by wrong and missing answers', () => {
  const questions = buildQuestions(3);
  const attempts = [
    buildAttempt(questions, [1, 0, null]),
    buildAttempt(questions, [1, 1, 2]),
  ];

  expect(listMissedQuestions(attempts)).toEqual([
    { question: questions[2], missCount: 2, attemptCount: 2 },
    { question: questions[1], missCount: 1, attemptCount: 2 },
  ]);
});

test('counts a score of 100 in the last histogram bin', () => {
  const attempts = [9, 10, 90, 100].map(score => ({ score }));

  expect(getScoreHistogram(attempts)).toEqual([1, 1, 0, 0, 0, 0, 0, 0, 0, 2]);
});

test('derives the snapshot ID that version 1 result files hold', () => {
  const question = { ...buildQuestions(1)[0], id: 'first' };

  expect(getSnapshotId([question])).toBe(
    'e95e1718-9fd9-53e3-8812-b3db481eced5',
  );
});

test('stores one copy of the questions for several attempts', async () => {
  const { services, storedTest, questions, startSession, submitSession } =
    await startStoredSession();
  await submitSession(storedTest.id);

  await startSession(storedTest, questions, 'Bola');

  expect(await readRecords(services, snapshotCollection)).toHaveLength(3);
});

test('stores an attempt whose questions exceed the size of one record', async () => {
  const questions = buildQuestions(400).map(question => ({
    ...question,
    prompt: 'x'.repeat(3000),
  }));
  const { services, storedTest, submitSession } =
    await startStoredSession(questions);

  await submitSession(storedTest.id);

  const { attempts } = await getLoadedState(
    await createStores(services),
    getAttemptStoreFactory(storedTest.id),
  );
  expect(attempts[0].questions).toEqual(questions);
});

test('refuses question 401', async () => {
  const { stores, storedTest } = await startStoredSession(buildQuestions(400));
  const { insertQuestions } = await getLoadedState(
    stores,
    getQuestionStoreFactory(storedTest.id),
  );

  await expect(insertQuestions(buildQuestions(1))).rejects.toThrow(
    'at most 400 questions',
  );
});

test('ignores an answer given after the deadline', async () => {
  const { stores, storedTest, updateSession } = await startStoredSession();
  jest.useFakeTimers({ now: Date.now() + 120_000 });

  await updateSession(storedTest.id, session => setAnswer(session, 0, 1));

  const { sessions } = await getLoadedState(stores, createSessionStore);
  expect(sessions[0].answers).toEqual([null, null, null]);
});

test('does not reopen a submitted session that could not be deleted', async () => {
  const { services, storedTest, submitSession } = await startStoredSession();
  services.storage.failNthWrite(2);

  await submitSession(storedTest.id);

  const { sessions } = await getLoadedState(
    await createStores(services),
    createSessionStore,
  );
  expect(sessions).toEqual([]);
});

test.each([
  ['arith', ['Arithmetic']],
  ['what is', []],
])('a search for %j finds the titles %j', async (query, expected) => {
  const { stores } = await startStoredSession();

  const [group] = await findTests(query, stores);

  expect(group.results.map(({ title }) => title)).toEqual(expected);
});

describe('a test file', () => {
  const text = serializeFile(TEST_FILE_FORMAT, {
    ...buildTestSettings(),
    questions: buildQuestions(2),
  });

  test.each([
    ['follows other text', `Our exam:\n${text}`, 'damaged'],
    ['is truncated', text.slice(0, -20), 'damaged'],
    [
      'has no such correct option',
      text.replace('"correctIndex":1', '"correctIndex":5'),
      'damaged',
    ],
    [
      'has a newer version',
      text.replace('"version":1', '"version":2'),
      'newer Mynah',
    ],
    [
      'holds a result',
      text.replace('mynah-test', 'mynah-result'),
      'candidate’s result',
    ],
  ])('is refused when it %s', (_name, changedText, expectedMessage) => {
    expect(() => createImportPlan(changedText)).toThrow(expectedMessage);
  });
});
