import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/Button';
import { useConfirm } from '../../../components/useConfirm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSetRequestStatus } from '../queries/requests';
import type { ConnectRequest } from '../schemas';

interface AnswerButtonsProps {
  requestId: string;
  size?: ButtonProps['size'];
  onAccepted?(request: ConnectRequest): void;
}

/** Decline and Accept, for a parent that lays them out in a row. */
export function AnswerButtons({
  requestId,
  size,
  onAccepted,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation('connect');
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const setRequestStatus = useSetRequestStatus(requestId);

  const acceptAction = useAsyncAction(async () => {
    const request = await setRequestStatus('accepted');
    // On a slow connection, the user may have left by now.
    if (navigation.isFocused()) {
      onAccepted?.(request);
    }
  });
  const declineAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('decline.title'),
      message: t('decline.warning'),
      confirmLabel: t('decline.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setRequestStatus('declined');
    }
  });

  return (
    <>
      <Button
        isExpanded
        size={size}
        variant="secondary"
        label={t('decline.action')}
        isBusy={declineAction.isPending}
        onPress={declineAction.run}
      />
      <Button
        isExpanded
        size={size}
        label={t('request.accept')}
        isBusy={acceptAction.isPending}
        onPress={acceptAction.run}
      />
    </>
  );
}
