import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/OptionRow';
import { ClosingOptionRow } from '../../../components/OptionSheet';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useAppStore } from '../../../storage/StoresContext';
import { createFormStore } from '../formStore';
import { useDeleteForm } from '../hooks/useDeleteForm';
import { labelSchema, type Form } from '../schemas';

interface FormMenuProps {
  form: Form;
  onClose(): void;
}

export function FormMenu({ form, onClose }: FormMenuProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const updateRecord = useAppStore(
    createFormStore,
    state => state.updateRecord,
  );
  const deleteForm = useDeleteForm(form);
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) {
    return (
      <TextPromptSheet
        title={t('common:rename')}
        field={{ label: t('editor.formTitle') }}
        schema={labelSchema}
        initialText={form.title}
        submitLabel={t('common:save')}
        onSubmit={title =>
          updateRecord(form.id, current => ({ ...current, title }))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={form.title} onClose={onClose}>
      <Column gap={8}>
        <OptionRow
          icon="pencil-outline"
          label={t('common:rename')}
          onPress={() => setIsRenaming(true)}
        />
        <ClosingOptionRow
          option={{
            icon: 'trash-outline',
            label: t('deleteForm.confirm'),
            isDestructive: true,
            onPress: deleteForm,
          }}
          onClose={onClose}
        />
      </Column>
    </Sheet>
  );
}
