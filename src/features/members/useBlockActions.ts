import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction, type AsyncAction } from '../../hooks/useAsyncAction';
import { useBlockMutation } from './queries/blocks';
import type { MemberSummary } from './schemas';

interface BlockActions {
  /** Asks for confirmation first. */
  blockAction: AsyncAction<[MemberSummary]>;
  unblockAction: AsyncAction<[MemberSummary]>;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation('members');
  const blockMember = useBlockMutation('blockMember');
  const unblockMember = useBlockMutation('unblockMember');
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();

  const blockAction = useAsyncAction(
    async ({ id, nickname }: MemberSummary) => {
      const isConfirmed = await requestConfirmation({
        title: t('block.title', { nickname }),
        message: t('block.warning'),
        confirmLabel: t('block.action'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await blockMember(id);
        showToast(t('block.done', { nickname }));
      }
    },
  );
  const unblockAction = useAsyncAction(
    async ({ id, nickname }: MemberSummary) => {
      await unblockMember(id);
      showToast(t('block.undone', { nickname }));
    },
  );
  return { blockAction, unblockAction };
}
