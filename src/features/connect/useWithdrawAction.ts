import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { getOtherNickname } from './getOtherNickname';
import { useSetRequestStatus } from './queries/requests';
import type { ConnectRequest } from './schemas';

/** Returns the action that withdraws a pending request or ends an accepted one, after a warning that it is final. */
export function useWithdrawAction(request: ConnectRequest): AsyncAction<[]> {
  const { t } = useTranslation('connect');
  const requestConfirmation = useConfirm();
  const setRequestStatus = useSetRequestStatus(request.id);
  const kind = request.status === 'pending' ? 'withdraw' : 'end';
  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`${kind}.title`),
      message: t(`${kind}.warning`, { nickname: getOtherNickname(request) }),
      confirmLabel: t(`${kind}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setRequestStatus('withdrawn');
    }
  });
}
