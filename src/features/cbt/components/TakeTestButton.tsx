import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getLoadedState } from '../../../storage/loadingSlice';
import { useStores } from '../../../storage/StoresContext';
import { useHasSession } from '../hooks/useRecords';
import { assertQuestionsComplete } from '../questions';
import { getQuestionStoreFactory } from '../questionStore';
import type { Test } from '../schemas';
import { StartSessionSheet } from './StartSessionSheet';

/** Continues the open session of `test`, starts one, or says why the test cannot be taken. */
export function TakeTestButton({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation('cbt');
  const stores = useStores();
  const navigation = useAppNavigation();
  const hasSession = useHasSession(test.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheetAction = useAsyncAction(async () => {
    const { questions } = await getLoadedState(
      stores,
      getQuestionStoreFactory(test.id),
    );
    assertQuestionsComplete(questions);
    setIsSheetOpen(true);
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
        onPress={hasSession ? openSession : openSheetAction.run}
      />
      {isSheetOpen && (
        <StartSessionSheet
          test={test}
          onStarted={openSession}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
