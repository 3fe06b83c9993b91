import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getLoadedState } from '../../../storage/loadingSlice';
import { useStores } from '../../../storage/StoresContext';
import { requiresLock } from '../examLockStore';
import { useExamLock, useHasSession } from '../hooks/useRecords';
import { assertQuestionsComplete } from '../questions';
import { getQuestionStoreFactory } from '../questionStore';
import type { Test } from '../schemas';
import { LockSheet } from './PinSheets';
import { StartSessionSheet } from './StartSessionSheet';

/** Continues the open session of `test`, starts one, or says why the test cannot be taken. An exam is locked first. */
export function TakeTestButton({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation('cbt');
  const stores = useStores();
  const navigation = useAppNavigation();
  const hasSession = useHasSession(test.id);
  const needsLock = !useExamLock(test.id) && requiresLock(test);
  const [openSheet, setOpenSheet] = useState<'lock' | 'start' | null>(null);

  const openSheetAction = useAsyncAction(async () => {
    const { questions } = await getLoadedState(
      stores,
      getQuestionStoreFactory(test.id),
    );
    assertQuestionsComplete(questions);
    setOpenSheet(needsLock ? 'lock' : 'start');
  });

  function openSession(): void {
    navigation.navigate('CbtSession', { testId: test.id });
  }

  return (
    <>
      <Button
        isExpanded
        icon="play"
        variant={test.questionIds.length > 0 ? 'primary' : 'secondary'}
        label={t(hasSession ? 'start.continueTest' : 'start.takeTest')}
        onPress={hasSession && !needsLock ? openSession : openSheetAction.run}
      />
      {openSheet === 'lock' && (
        <LockSheet testId={test.id} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'start' && (
        <StartSessionSheet
          test={test}
          onStarted={openSession}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
