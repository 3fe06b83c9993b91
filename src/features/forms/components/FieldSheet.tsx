import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../components/FormTextField';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SwitchRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { SheetButtons } from '../../../components/SheetButtons';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { createFormResolver } from '../../../i18n/formResolver';
import { useAppStore } from '../../../storage/StoresContext';
import {
  choicesTextSchema,
  deleteField,
  insertField,
  replaceField,
} from '../fields';
import { createFormStore } from '../formStore';
import { labelSchema, type Form, type FormField } from '../schemas';

const noChoicesSchema = z.string().transform((): string[] => []);

interface FieldSheetProps {
  form: Form;
  /** A field that `form` does not have is added on Save. */
  field: FormField;
  onClose(): void;
}

export function FieldSheet({
  form,
  field,
  onClose,
}: FieldSheetProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const { showToast } = useToast();
  const updateRecord = useAppStore(
    createFormStore,
    state => state.updateRecord,
  );
  const index = form.fields.findIndex(({ id }) => id === field.id);
  const isNew = index === -1;
  const hasChoices = field.type === 'choice';
  const { control, formState, handleSubmit } = useForm({
    resolver: createFormResolver(
      z.object({
        label: labelSchema,
        required: z.boolean(),
        choices: hasChoices ? choicesTextSchema : noChoicesSchema,
      }),
    ),
    defaultValues: {
      label: field.label,
      required: field.required,
      choices: field.choices.join('\n'),
    },
  });
  const requiredInput = useController({ control, name: 'required' }).field;

  const saveAction = useAsyncAction(
    handleSubmit(async values => {
      const applyField = isNew ? insertField : replaceField;
      await updateRecord(form.id, current =>
        applyField(current, { ...field, ...values }),
      );
      onClose();
    }),
  );

  const deleteAction = useAsyncAction(async () => {
    await updateRecord(form.id, current => deleteField(current, field.id));
    onClose();
    showToast(t('common:deleted', { name: field.label }), {
      onUndo: () =>
        updateRecord(form.id, current => insertField(current, field, index)),
    });
  });

  return (
    <Sheet
      title={t(`types.${field.type}.name`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('field.label')}
        autoFocus={isNew}
      />
      {hasChoices && (
        <FormTextField
          multiline
          control={control}
          name="choices"
          label={t('field.choices')}
          hint={t('field.choicesHint')}
        />
      )}
      <SettingsGroup>
        <SwitchRow
          label={t('field.required')}
          description={t(
            field.type === 'checkbox'
              ? 'field.mustBeTicked'
              : 'field.mustBeAnswered',
          )}
          isOn={requiredInput.value}
          onChange={requiredInput.onChange}
        />
      </SettingsGroup>
      <SheetButtons
        submitAction={saveAction}
        onDelete={isNew ? undefined : deleteAction.run}
      />
    </Sheet>
  );
}
