import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useSetBlocked } from './queries/blocks';
import type { MemberSummary } from './schemas';

interface BlockActions {
  /** Asks for confirmation first. */
  blockAction: AsyncAction<[]>;
  unblockAction: AsyncAction<[]>;
}

export function useBlockActions({ id, nickname }: MemberSummary): BlockActions {
  const { t } = useTranslation('members');
  const setBlocked = useSetBlocked(id);
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();

  const blockAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('block.title', { nickname }),
      message: t('block.warning'),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setBlocked(true);
      showToast(t('block.done', { nickname }));
    }
  });
  const unblockAction = useAsyncAction(async () => {
    await setBlocked(false);
    showToast(t('block.undone', { nickname }));
  });
  return { blockAction, unblockAction };
}
