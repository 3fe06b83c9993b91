import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/FormTextField';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/Sheet';
import { SheetButtons } from '../../../components/SheetButtons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { applyBlockFormValues } from '../blockForm';
import type { Block, Page, SiteProject } from '../schemas';
import { updateById } from '../siteEditor';
import { useBlockForm } from '../useBlockForm';
import { useDeleteBlock } from '../useDeleteBlock';
import { useSiteEditor } from '../useSiteEditor';
import { ImageField } from './ImageField';
import { LinkFields } from './LinkFields';

interface BlockSheetProps {
  site: SiteProject;
  page: Page;
  block: Block;
  onClose(): void;
}

export function BlockSheet({
  site,
  page,
  block,
  onClose,
}: BlockSheetProps): ReactNode {
  const { t } = useTranslation(['siteBuilder', 'common']);
  const { type } = block;
  const navigation = useAppNavigation();
  const editor = useSiteEditor(site.id);
  const deleteBlock = useDeleteBlock(site, page, onClose);

  function updateBlock(update: (current: Block) => Block): Promise<void> {
    return editor.updateBlocks(page.id, blocks =>
      updateById(blocks, block.id, update),
    );
  }
  const { control, handleSubmit, flushSave, hasUnsavedChanges } = useBlockForm(
    block,
    values => updateBlock(current => applyBlockFormValues(current, values)),
  );
  const doneAction = useAsyncAction(
    handleSubmit(() => flushSave().then(onClose)),
  );

  return (
    <Sheet
      title={t(`block.types.${type}.label`)}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      {type === 'image' && (
        <ImageField
          fileName={block.imageUri}
          onChange={imageUri =>
            updateBlock(current => ({ ...current, imageUri }))
          }
        />
      )}
      {type === 'chatbot' ? (
        <OptionRow
          icon="create-outline"
          label={t('chatbot.editPairs')}
          description={t('chatbot.pairCount', { count: site.botPairs.length })}
          onPress={() => {
            onClose();
            navigation.navigate('SiteChatbot', { siteId: site.id });
          }}
        />
      ) : (
        <FormTextField
          control={control}
          name="content"
          label={t(`block.types.${type}.field`)}
          hint={type === 'button' ? undefined : t(`block.types.${type}.hint`)}
          multiline={type === 'text'}
          style={type === 'text' && styles.textArea}
          autoFocus={type !== 'image' && block.content === ''}
        />
      )}
      {type === 'button' && <LinkFields control={control} pages={site.pages} />}
      <SheetButtons
        submitLabel={t('common:done')}
        submitAction={doneAction}
        onDelete={() => deleteBlock(block)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ textArea: { minHeight: 160 } });
