import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Block, Page, SiteProject } from './schemas';
import { insertItem } from './siteEditor';
import { useSiteEditor } from './useSiteEditor';

/** Returns a function that deletes a block of `page`. It offers Undo, or asks first when an image file is deleted too. */
export function useDeleteBlock(
  site: SiteProject,
  page: Page,
  onDeleted: () => void,
): (block: Block) => Promise<void> {
  const { t } = useTranslation('siteBuilder');
  const { showToast } = useToast();
  const requestConfirmation = useConfirm();
  const editor = useSiteEditor(site.id);

  return useAsyncAction(async (block: Block) => {
    const canUndo = block.imageUri === null;
    const isConfirmed =
      canUndo ||
      (await requestConfirmation({
        title: t('image.deleteTitle'),
        message: t('image.deleteMessage'),
        confirmLabel: t('image.delete'),
        isDestructive: true,
      }));
    if (!isConfirmed) {
      return;
    }
    const index = page.blocks.indexOf(block);
    await editor.updateBlocks(page.id, blocks =>
      blocks.filter(({ id }) => id !== block.id),
    );
    onDeleted();
    if (canUndo) {
      showToast(t('block.deleted'), {
        onUndo: () =>
          editor.updateBlocks(page.id, blocks =>
            insertItem(blocks, index, block),
          ),
      });
    }
  }).run;
}
