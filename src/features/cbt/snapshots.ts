import { NIL, v5 as hashToUuid } from 'uuid';
import { getChildKey } from '../../storage/childRecords';
import { createWrite, type RecordWrite } from '../../storage/collection';
import type { RecordStorage } from '../../storage/RecordStorage';
import { snapshotCollection } from './schemas';
import type { AnswerSheet, Question, WithQuestions } from './schemas';

type SnapshotReference = Pick<AnswerSheet, 'testId' | 'snapshotId'>;

/**
 * A snapshot is an immutable copy of a test's questions. Its ID is a hash of
 * their content, so a whole class shares one copy and two phones agree on the ID.
 * Result files hold this ID: the hashed representation must not change.
 */
export function getSnapshotId(questions: Question[]): string {
  const content = questions.map(question => [
    question.id,
    question.prompt,
    question.options,
    question.correctIndex,
    question.explanation,
  ]);
  return hashToUuid(JSON.stringify(content), NIL);
}

export function createSnapshotWrites(
  snapshot: WithQuestions<SnapshotReference>,
): RecordWrite[] {
  return snapshot.questions.map((question, index) =>
    createWrite(snapshotCollection, getQuestionKey(snapshot, index), question),
  );
}

export function saveSnapshot(
  records: RecordStorage,
  testId: string,
  questions: Question[],
): Promise<void> {
  const snapshotId = getSnapshotId(questions);
  return records.saveGroup(
    createSnapshotWrites({ testId, snapshotId, questions }),
  );
}

/** Joins each of `answerSheets` with its snapshot, and omits those whose snapshot is not stored. */
export async function attachQuestions<Value extends AnswerSheet>(
  records: RecordStorage,
  answerSheets: Value[],
): Promise<WithQuestions<Value>[]> {
  const snapshots = new Map<string, Question[]>();
  const joinedSheets: WithQuestions<Value>[] = [];
  for (const sheet of answerSheets) {
    const questions =
      snapshots.get(sheet.snapshotId) ?? (await readSnapshot(records, sheet));
    if (questions.length === sheet.answers.length) {
      snapshots.set(sheet.snapshotId, questions);
      joinedSheets.push({ ...sheet, questions });
    }
  }
  return joinedSheets;
}

export function readSnapshot(
  records: RecordStorage,
  sheet: AnswerSheet,
): Promise<Question[]> {
  const keys = sheet.answers.map((_, index) => getQuestionKey(sheet, index));
  return records.getRecords(snapshotCollection, keys);
}

function getQuestionKey(
  { testId, snapshotId }: SnapshotReference,
  questionIndex: number,
): string {
  return getChildKey(testId, `${snapshotId}/${questionIndex}`);
}
