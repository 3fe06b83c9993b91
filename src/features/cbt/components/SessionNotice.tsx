import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore } from '../../../storage/StoresContext';
import { getCandidateLabel } from '../formatters';
import { useCountdown } from '../hooks/useCountdown';
import { useSession } from '../hooks/useRecords';
import type { Session } from '../schemas';
import { createSessionStore } from '../sessionStore';

/** Counts down a session that its candidate has left, and submits it at the deadline. */
export function SessionNotice({ testId }: { testId: string }): ReactNode {
  const session = useSession(testId);
  // The session's own screen does this job while it is on top.
  const isFocused = useIsFocused();
  return session && isFocused ? <CountdownNotice session={session} /> : null;
}

function CountdownNotice({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('cbt');
  const { showToast } = useToast();
  const submitSession = useAppStore(
    createSessionStore,
    state => state.submitSession,
  );
  const submitAction = useAsyncAction(async () => {
    await submitSession(session.testId);
    showToast(t('session.autoSubmitted'));
  });
  const remainingSeconds = useCountdown(session, submitAction.run);
  // A screen reader announces each change of a Notice, so it shows no seconds.
  const minutes = Math.ceil(remainingSeconds / 60);
  return (
    <Notice
      tone="learning"
      icon="timer-outline"
      message={t('session.inProgress', {
        name: getCandidateLabel(session),
        time: t('minutes', { minutes }),
      })}
    />
  );
}
