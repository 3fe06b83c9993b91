import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useSetRequestStatus } from './queries/requests';
import type { ConnectRequest } from './schemas';

/** Returns the action that withdraws a pending request or ends an accepted one, after a warning that it is final. */
export function useWithdrawAction({
  id,
  status,
  otherMember,
}: ConnectRequest): AsyncAction<[]> {
  const { t } = useTranslation('connect');
  const requestConfirmation = useConfirm();
  const setRequestStatus = useSetRequestStatus(id);
  const kind = status === 'pending' ? 'withdraw' : 'end';
  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`${kind}.title`),
      message: t(`${kind}.warning`, { nickname: otherMember.nickname }),
      confirmLabel: t(`${kind}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setRequestStatus('withdrawn');
    }
  });
}
