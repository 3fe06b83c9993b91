import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { OptionRow } from '../../../components/OptionRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore } from '../../../storage/StoresContext';
import { createFormStore } from '../formStore';
import { labelSchema, type Form } from '../schemas';
import {
  createForm,
  createFormFromTemplate,
  TEMPLATE_NAMES,
  type TemplateName,
} from '../templates';

const TEMPLATE_ICONS: Record<TemplateName, IconName> = {
  attendance: 'people-outline',
  order: 'cart-outline',
  feedback: 'chatbox-outline',
};

export function NewFormSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('forms');
  const navigation = useAppNavigation();
  const saveRecord = useAppStore(createFormStore, state => state.saveRecord);
  const [isAskingForTitle, setIsAskingForTitle] = useState(false);

  async function openNewForm(form: Form): Promise<void> {
    await saveRecord(form);
    navigation.navigate('FormEditor', { formId: form.id });
  }

  const templateAction = useAsyncAction(async (name: TemplateName) => {
    await openNewForm(createFormFromTemplate(name));
    onClose();
  });

  if (isAskingForTitle) {
    return (
      <TextPromptSheet
        title={t('list.newForm')}
        field={{ label: t('editor.formTitle') }}
        schema={labelSchema}
        submitLabel={t('list.create')}
        onSubmit={title => openNewForm(createForm(title))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('list.newForm')} onClose={onClose}>
      <OptionRow
        icon="add"
        label={t('list.blankForm')}
        onPress={() => setIsAskingForTitle(true)}
      />
      <Column gap={8}>
        <SectionHeading title={t('list.templates')} />
        {TEMPLATE_NAMES.map(name => (
          <OptionRow
            key={name}
            icon={TEMPLATE_ICONS[name]}
            label={t(`${name}.title`)}
            description={t(`${name}.description`)}
            onPress={() => templateAction.run(name)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
