import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RouteProps } from '../../../navigation/routes';
import { FIELD_TYPE_ICONS, FieldCards } from '../components/FieldCards';
import { FieldSheet } from '../components/FieldSheet';
import { FormMenu } from '../components/FormMenu';
import { assertCanAddField, createField } from '../fields';
import { useFormsLoadState, useStoredForm } from '../hooks/useRecords';
import { FIELD_TYPES, type Form, type FormField } from '../schemas';

export function FormEditorScreen({
  route,
}: RouteProps<'FormEditor'>): ReactNode {
  const loadState = useFormsLoadState();
  const form = useStoredForm(route.params.formId);
  return form && loadState.status === 'ready' ? (
    <FormEditor form={form} />
  ) : (
    <PendingScreen loadState={loadState} />
  );
}

function FormEditor({ form }: { form: Form }): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'fieldTypes' | null>(
    null,
  );
  const [editedField, setEditedField] = useState<FormField | null>(null);
  const formId = form.id;
  const hasFields = form.fields.length > 0;

  const addAction = useAsyncAction(async () => {
    assertCanAddField(form);
    setOpenSheet('fieldTypes');
  });

  return (
    <Screen
      title={form.title}
      actions={[
        {
          icon: 'eye-outline',
          label: t('common:preview'),
          isDisabled: !hasFields,
          onPress: () => navigation.navigate('FormPreview', { formId }),
        },
        {
          icon: 'ellipsis-horizontal',
          label: t('common:moreOptions'),
          onPress: () => setOpenSheet('menu'),
        },
      ]}
      footer={
        hasFields && (
          <>
            <Button
              isExpanded
              icon="create-outline"
              label={t('editor.fill')}
              onPress={() => navigation.navigate('FormFill', { formId })}
            />
            <IconButton
              variant="floating"
              icon="add"
              label={t('editor.addField')}
              onPress={addAction.run}
            />
          </>
        )
      }
    >
      <FieldCards form={form} onAdd={addAction.run} onEdit={setEditedField} />
      {openSheet === 'menu' && (
        <FormMenu form={form} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'fieldTypes' && (
        <OptionSheet
          title={t('editor.addField')}
          options={FIELD_TYPES.map(type => ({
            icon: FIELD_TYPE_ICONS[type],
            label: t(`types.${type}.name`),
            description: t(`types.${type}.description`),
            onPress: () => setEditedField(createField(type)),
          }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {editedField && (
        <FieldSheet
          form={form}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </Screen>
  );
}
