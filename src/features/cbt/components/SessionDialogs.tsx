import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  type Confirmation,
} from '../../../components/ConfirmDialog';
import { Overlay } from '../../../components/OverlayProvider';
import type { Session } from '../schemas';
import { countUnanswered } from '../scoring';

interface DialogHandlers {
  onConfirm(): void;
  onCancel(): void;
}

export function SubmitDialog({
  session,
  ...handlers
}: DialogHandlers & { session: Session }): ReactNode {
  const { t } = useTranslation('cbt');
  const count = countUnanswered(session);
  return (
    <SessionDialog
      title={t('submit.title')}
      message={
        count === 0
          ? t('submit.allAnswered')
          : t('submit.unanswered', { count })
      }
      confirmLabel={t('session.submit')}
      {...handlers}
    />
  );
}

export function LeaveDialog(handlers: DialogHandlers): ReactNode {
  const { t } = useTranslation('cbt');
  return (
    <SessionDialog
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      {...handlers}
    />
  );
}

/** Unlike a dialog of `useConfirm`, it can be closed by the deadline. */
function SessionDialog({
  onConfirm,
  onCancel,
  ...confirmation
}: Confirmation & DialogHandlers): ReactNode {
  const { t } = useTranslation('cbt');
  return (
    <Overlay>
      <ConfirmDialog
        {...confirmation}
        cancelLabel={t('session.keepWorking')}
        onAnswer={isConfirmed => (isConfirmed ? onConfirm() : onCancel())}
      />
    </Overlay>
  );
}
