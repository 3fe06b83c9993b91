import type { ReactNode } from 'react';
import type { RouteProps } from '../../../navigation/routes';
import { combineLoadStates } from '../../../storage/combineLoadStates';
import { useLoadState } from '../../../storage/StoresContext';
import { PendingScreen } from '../../../components/PendingScreen';
import { ExamInProgress } from '../components/ExamInProgress';
import { LockedExam } from '../components/LockedExam';
import { TestEditor } from '../components/TestEditor';
import { useHasSession, useTest } from '../hooks/useRecords';
import { getQuestionStoreFactory } from '../questionStore';
import { createSessionStore } from '../sessionStore';

export function TestScreen({ route }: RouteProps<'CbtTest'>): ReactNode {
  const { testId } = route.params;
  const loadState = combineLoadStates(
    useLoadState(getQuestionStoreFactory(testId)),
    useLoadState(createSessionStore),
  );
  const test = useTest(testId);
  const hasSession = useHasSession(testId);
  if (!test || loadState.status !== 'ready') {
    return <PendingScreen title={test?.title} loadState={loadState} />;
  }
  if (test.isLocked) {
    return <LockedExam test={test} />;
  }
  return test.isExamMode && hasSession ? (
    <ExamInProgress test={test} />
  ) : (
    <TestEditor test={test} />
  );
}
