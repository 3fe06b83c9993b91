import type { Stores } from '../../storage/stores';
import { createFileName } from '../../utils/fileName';
import { shareTextFile } from '../../utils/textFiles';
import { formatAiken } from './aiken/formatAiken';
import {
  RESULT_FILE_FORMAT,
  serializeFile,
  TEST_FILE_FORMAT,
} from './fileFormats';
import { assertQuestionsComplete } from './questions';
import type { Attempt, Question, Test } from './schemas';
import { saveSnapshot } from './snapshots';

export async function shareTest(
  { records, services }: Stores,
  test: Test,
  questions: Question[],
): Promise<void> {
  assertQuestionsComplete(questions);
  // Results that come back are marked against this snapshot, even after later edits.
  await saveSnapshot(records, test.id, questions);
  await shareTextFile(services, {
    fileName: createFileName(test.title, 'test.json'),
    text: serializeFile(TEST_FILE_FORMAT, { ...test, questions }),
    mimeType: 'application/json',
  });
}

export async function shareAiken(
  { services }: Stores,
  test: Test,
  questions: Question[],
): Promise<void> {
  assertQuestionsComplete(questions);
  await shareTextFile(services, {
    fileName: createFileName(test.title, 'txt'),
    text: formatAiken(questions),
    mimeType: 'text/plain',
  });
}

export function shareResult(
  { services }: Stores,
  attempt: Attempt,
): Promise<void> {
  return shareTextFile(services, {
    fileName: createFileName(
      `${attempt.candidateName} ${attempt.title}`,
      'result.json',
    ),
    text: serializeFile(RESULT_FILE_FORMAT, attempt),
    mimeType: 'application/json',
  });
}
