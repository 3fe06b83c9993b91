import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBackButton } from '../../../hooks/useBackButton';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { Countdown } from '../components/Countdown';
import { QuestionGridSheet } from '../components/QuestionGridSheet';
import { QuestionPage } from '../components/QuestionPage';
import { SessionControls } from '../components/SessionControls';
import { LeaveDialog, SubmitDialog } from '../components/SessionDialogs';
import { useSession } from '../hooks/useRecords';
import type { Session } from '../schemas';
import { setAnswer, toggleFlag } from '../session';
import { createSessionStore } from '../sessionStore';
import { hasExpired } from '../timer';

export function SessionScreen({
  route,
  navigation,
}: RouteProps<'CbtSession'>): ReactNode {
  const loadState = useLoadState(createSessionStore);
  const session = useSession(route.params.testId);
  // A swipe meant for the previous question must not leave the test.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );
  return session ? (
    <OpenSession session={session} />
  ) : (
    <PendingScreen loadState={loadState} />
  );
}

function OpenSession({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const { updateSession, submitSession } = useAppStore(
    createSessionStore,
    state => state,
  );
  const [overlay, setOverlay] = useState<'grid' | 'submit' | 'leave' | null>(
    null,
  );
  const { testId, timeLimitMin } = session;
  const isExpired = hasExpired(session);

  const submitAction = useAsyncAction(async () => {
    closeOverlay();
    await submitSession(testId);
    navigation.replace('CbtScore', {
      testId,
      attemptId: session.id,
      origin: hasExpired(session) ? 'timeout' : 'submission',
    });
  });

  // Not a useAsyncAction, which would drop a tap made while the previous one is being stored.
  function changeSession(update: (current: Session) => Session): void {
    updateSession(testId, update).catch(showError);
  }

  function openPage(pageIndex: number): void {
    closeOverlay();
    changeSession(current => ({ ...current, pageIndex }));
  }

  function closeOverlay(): void {
    setOverlay(null);
  }

  const requestLeave =
    timeLimitMin === null ? navigation.goBack : () => setOverlay('leave');
  useBackButton(requestLeave);

  return (
    <Screen
      title={session.title}
      startAction={{
        icon: 'close',
        label: t('common:close'),
        onPress: requestLeave,
      }}
      endContent={
        timeLimitMin === null ? undefined : (
          <Countdown session={session} onExpire={submitAction.run} />
        )
      }
      footer={
        !isExpired && (
          <SessionControls
            session={session}
            onOpenGrid={() => setOverlay('grid')}
            onToggleFlag={() => changeSession(toggleFlag)}
            onOpenPage={openPage}
            onSubmit={() => setOverlay('submit')}
          />
        )
      }
    >
      {isExpired ? (
        <EmptyState
          icon="timer-outline"
          title={t('session.timeIsUp')}
          description={t('session.answersKept')}
          action={{
            label: t('session.submit'),
            isBusy: submitAction.isPending,
            onPress: submitAction.run,
          }}
        />
      ) : (
        <QuestionPage
          key={session.pageIndex}
          session={session}
          onAnswer={(questionIndex, optionIndex) =>
            changeSession(current =>
              setAnswer(current, questionIndex, optionIndex),
            )
          }
        />
      )}
      {overlay === 'grid' && (
        <QuestionGridSheet
          session={session}
          onOpenPage={openPage}
          onSubmit={() => setOverlay('submit')}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'submit' && (
        <SubmitDialog
          session={session}
          onConfirm={submitAction.run}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'leave' && (
        <LeaveDialog onConfirm={navigation.goBack} onCancel={closeOverlay} />
      )}
    </Screen>
  );
}
