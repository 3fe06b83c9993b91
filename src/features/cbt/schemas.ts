import { z } from 'zod';
import { defineCollection } from '../../storage/collection';

export const MAX_TITLE_LENGTH = 200;
const MAX_CANDIDATE_NAME_LENGTH = 100;
export const MAX_TIME_LIMIT_MIN = 180;
/** A test and all of its questions must fit one atomic write of MAX_BATCH_SIZE keys. */
export const MAX_QUESTION_COUNT = 400;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;

const indexSchema = z.int().nonnegative();

/** Accepts a question that is still being written. See `findQuestionProblem`. */
export const questionSchema = z.object({
  id: z.string().min(1),
  prompt: z.string(),
  options: z.array(z.string()).min(MIN_OPTION_COUNT).max(MAX_OPTION_COUNT),
  correctIndex: indexSchema.nullable(),
  explanation: z.string(),
});
export type Question = z.infer<typeof questionSchema>;

/** Bundled questions that are taken with no time limit and no candidate name. */
export interface Quiz {
  id: string;
  title: string;
  questions: Question[];
}

export const testSettingsSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  timeLimitMin: z.int().min(1).max(MAX_TIME_LIMIT_MIN),
  shufflesQuestions: z.boolean(),
  shufflesOptions: z.boolean(),
  isExamMode: z.boolean(),
});
export type TestSettings = z.infer<typeof testSettingsSchema>;

export const DEFAULT_TEST_SETTINGS: TestSettings = {
  title: '',
  timeLimitMin: 30,
  shufflesQuestions: false,
  shufflesOptions: false,
  isExamMode: false,
};

const testSchema = testSettingsSchema.extend({
  id: z.uuid(),
  /** Each question is a record of its own, so typing rewrites only that question. */
  questionIds: z.array(z.string()).max(MAX_QUESTION_COUNT),
  /** This phone can take an imported exam, but not read its questions. */
  isImportedExam: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Test = z.infer<typeof testSchema>;

export const candidateNameSchema = z
  .string()
  .trim()
  .max(MAX_CANDIDATE_NAME_LENGTH);

const answerSheetSchema = z.object({
  id: z.uuid(),
  /** The ID of a test or of a quiz. */
  testId: z.string().min(1),
  title: z.string(),
  /** Identifies the copy of the questions that `answers` refers to. */
  snapshotId: z.uuid(),
  candidateName: candidateNameSchema,
  /** Option indexes, in the unshuffled order of questions and options. */
  answers: z.array(indexSchema.nullable()).min(1).max(MAX_QUESTION_COUNT),
  startedAt: z.iso.datetime(),
});
/** The fields that a session and its attempt have in common. */
export type AnswerSheet = z.infer<typeof answerSheetSchema>;

/** A record joined with its snapshot. Storing it strips `questions`, which no schema declares. */
export type WithQuestions<Value> = Value & { questions: Question[] };

const timerSchema = z.object({
  elapsedMs: z.number().nonnegative(),
  /** Both clocks at the moment when `elapsedMs` was measured. */
  wallClockMs: z.number(),
  monotonicClockMs: z.number(),
});
export type Timer = z.infer<typeof timerSchema>;

const sessionSchema = answerSheetSchema.extend({
  timeLimitMin: testSettingsSchema.shape.timeLimitMin.nullable(),
  timer: timerSchema,
  /** The questions in the order in which they are shown. */
  pages: z.array(
    z.object({
      questionIndex: indexSchema,
      optionIndexes: z.array(indexSchema),
      isFlagged: z.boolean(),
    }),
  ),
  pageIndex: indexSchema,
});
/** An attempt that has not been submitted. */
export type Session = WithQuestions<z.infer<typeof sessionSchema>>;

export const attemptSchema = answerSheetSchema.extend({
  /** A percentage. */
  score: z.int().min(0).max(100),
  /** The number of questions. */
  total: z.int().positive(),
  finishedAt: z.iso.datetime(),
});
export type Attempt = WithQuestions<z.infer<typeof attemptSchema>>;

const examLockSchema = z.object({
  /** Equal to the ID of its test. */
  id: z.uuid(),
  pin: z.string().min(1),
  /** When the exam was locked, or a candidate last started it. */
  renewedAt: z.iso.datetime(),
});
export type ExamLock = z.infer<typeof examLockSchema>;

const databaseName = 'cbt';

export const testCollection = defineCollection({
  databaseName,
  name: 'test',
  schema: testSchema,
});

/** Keyed by `<testId>/<questionId>`. */
export const questionCollection = defineCollection({
  databaseName,
  name: 'question',
  schema: questionSchema,
});

/** Keyed by `<testId>/<snapshotId>/<questionIndex>`. */
export const snapshotCollection = defineCollection({
  databaseName,
  name: 'snapshotQuestion',
  schema: questionSchema,
});

/** Keyed by `testId`. Its clock readings are meaningless on another phone. */
export const sessionCollection = defineCollection({
  databaseName,
  name: 'session',
  schema: sessionSchema,
  isDeviceOnly: true,
});

/** Keyed by `<testId>/<attemptId>`. */
export const attemptCollection = defineCollection({
  databaseName,
  name: 'attempt',
  schema: attemptSchema,
});

/** A backup must not reveal the PIN. */
export const examLockCollection = defineCollection({
  databaseName,
  name: 'examLock',
  schema: examLockSchema,
  isDeviceOnly: true,
});
