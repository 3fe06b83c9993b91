import { i18n } from '../../i18n/i18n';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { UserFacingError } from '../../utils/UserFacingError';
import { getAttemptStoreFactory } from './attemptStore';
import { parseFile, RESULT_FILE_FORMAT } from './fileFormats';
import { getQuestionStoreFactory } from './questionStore';
import type { Attempt } from './schemas';
import { createAttempt } from './scoring';
import { getSnapshotId, readSnapshot, saveSnapshot } from './snapshots';

/** Marks the result file `text` and adds it to the attempts of `testId`. */
export async function importResult(
  stores: Stores,
  testId: string,
  text: string,
): Promise<Attempt> {
  const result = { ...parseFile(RESULT_FILE_FORMAT, text), testId };
  const { attempts, saveAttempt } = await getLoadedState(
    stores,
    getAttemptStoreFactory(testId),
  );
  if (attempts.some(({ id }) => id === result.id)) {
    throw new UserFacingError(i18n.t('cbt:errors.duplicateResult'));
  }
  // A test that was imported, and neither taken nor shared here, has no snapshot yet.
  const questionState = await getLoadedState(
    stores,
    getQuestionStoreFactory(testId),
  );
  await saveSnapshot(stores.records, testId, questionState.questions);

  const questions = await readSnapshot(stores.records, result);
  if (
    getSnapshotId(questions) !== result.snapshotId ||
    questions.length !== result.answers.length
  ) {
    throw new UserFacingError(
      i18n.t('cbt:errors.resultOfOtherTest', { title: result.title }),
    );
  }
  const attempt = createAttempt({ ...result, questions }, result.finishedAt);
  await saveAttempt(attempt);
  return attempt;
}
