import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { UserFacingError } from '../../utils/UserFacingError';
import { parseAiken, type AikenProblem } from './aiken/parseAiken';
import { parseFile, TEST_FILE_FORMAT } from './fileFormats';
import { assertQuestionCount } from './questions';
import { getQuestionStoreFactory } from './questionStore';
import {
  DEFAULT_TEST_SETTINGS,
  MAX_TIME_LIMIT_MIN,
  MAX_TITLE_LENGTH,
} from './schemas';
import type { Question, TestSettings } from './schemas';
import { createTestStore } from './testStore';

/** Also matches a test file with text around it, whose answers must not be shown as Aiken. */
const MYNAH_FILE_PATTERN = /^\s*\{\s*"|"mynah-test"/;

export interface ImportPlan {
  source: 'aiken' | 'testFile';
  /** Used when the questions become a new test. */
  settings: TestSettings;
  questions: Question[];
  problems: AikenProblem[];
}

/** Reads `text`, which is Aiken or a test file, without storing anything. */
export function createImportPlan(text: string, fileName = ''): ImportPlan {
  if (text.trim() === '') {
    throw new UserFacingError(i18n.t('cbt:errors.emptyFile'));
  }
  if (MYNAH_FILE_PATTERN.test(text)) {
    const { questions, ...settings } = parseFile(TEST_FILE_FORMAT, text);
    return { source: 'testFile', settings, questions, problems: [] };
  }
  const { questions, problems } = parseAiken(text);
  assertQuestionCount(questions.length);
  const settings = getDefaultSettings(fileName, questions.length);
  return { source: 'aiken', settings, questions, problems };
}

/** Returns the ID of the test that received the questions. A test file always becomes a new test. */
export async function applyImportPlan(
  stores: Stores,
  { source, settings, questions }: ImportPlan,
  targetTestId?: string,
): Promise<string> {
  if (source === 'aiken' && targetTestId !== undefined) {
    const { insertQuestions } = await getLoadedState(
      stores,
      getQuestionStoreFactory(targetTestId),
    );
    await insertQuestions(questions);
    return targetTestId;
  }
  const { createTest } = await getLoadedState(stores, createTestStore);
  const test = await createTest(
    { ...settings, isImportedExam: settings.isExamMode },
    questions,
  );
  return test.id;
}

/** Names the test after its file, and allows a minute for each question. */
function getDefaultSettings(
  fileName: string,
  questionCount: number,
): TestSettings {
  const stem = fileName
    .replace(/\.\w+$/, '')
    .slice(0, MAX_TITLE_LENGTH)
    .trim();
  return {
    ...DEFAULT_TEST_SETTINGS,
    title: stem || i18n.t('cbt:import.defaultTitle'),
    timeLimitMin: Math.min(questionCount, MAX_TIME_LIMIT_MIN),
  };
}
