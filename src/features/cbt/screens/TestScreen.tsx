import type { ReactNode } from 'react';
import { PendingScreen } from '../../../components/PendingScreen';
import type { RouteProps } from '../../../navigation/routes';
import { combineLoadStates } from '../../../storage/combineLoadStates';
import { useLoadState } from '../../../storage/StoresContext';
import { ImportedExam } from '../components/ImportedExam';
import { LockedExam } from '../components/LockedExam';
import { TestEditor } from '../components/TestEditor';
import { createExamLockStore } from '../examLockStore';
import { useExamLock, useTest } from '../hooks/useRecords';
import { getQuestionStoreFactory } from '../questionStore';
import { createSessionStore } from '../sessionStore';

export function TestScreen({ route }: RouteProps<'CbtTest'>): ReactNode {
  const { testId } = route.params;
  const loadState = combineLoadStates(
    useLoadState(getQuestionStoreFactory(testId)),
    useLoadState(createSessionStore),
    useLoadState(createExamLockStore),
  );
  const test = useTest(testId);
  const lock = useExamLock(testId);
  if (!test || loadState.status !== 'ready') {
    return <PendingScreen title={test?.title} loadState={loadState} />;
  }
  if (test.isImportedExam) {
    return <ImportedExam test={test} />;
  }
  return lock ? (
    <LockedExam test={test} lock={lock} />
  ) : (
    <TestEditor key={testId} test={test} />
  );
}
