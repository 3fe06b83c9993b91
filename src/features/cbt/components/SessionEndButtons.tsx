import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore } from '../../../storage/StoresContext';
import type { Attempt, Test } from '../schemas';
import { createSessionStore } from '../sessionStore';
import { StartSessionSheet } from './StartSessionSheet';

/** Lets a class pass one phone along without going through the editor. */
export function TestEndButtons({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        isExpanded
        variant="secondary"
        label={t('score.nextCandidate')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button isExpanded label={t('common:done')} onPress={navigation.goBack} />
      {isSheetOpen && (
        <StartSessionSheet
          test={test}
          onStarted={() =>
            navigation.replace('CbtSession', { testId: test.id })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The teacher has no result until the candidate shares it. */
export function ImportedExamEndButtons({
  onShare,
}: {
  onShare(): void;
}): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        variant="secondary"
        label={t('common:done')}
        onPress={navigation.goBack}
      />
      <Button isExpanded label={t('score.share')} onPress={onShare} />
    </>
  );
}

export function QuizEndButtons({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation('cbt');
  const navigation = useAppNavigation();
  const openQuizSession = useAppStore(
    createSessionStore,
    state => state.openQuizSession,
  );
  const retryAction = useAsyncAction(async () => {
    const { testId, title, questions } = attempt;
    await openQuizSession({ id: testId, title, questions });
    navigation.replace('CbtSession', { testId });
  });
  return (
    <>
      <Button
        variant="secondary"
        label={t('score.tryAgain')}
        onPress={retryAction.run}
      />
      <Button
        isExpanded
        label={t('score.backToLesson')}
        onPress={navigation.goBack}
      />
    </>
  );
}
