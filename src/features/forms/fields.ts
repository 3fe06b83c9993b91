import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { createId } from '../../utils/createId';
import { UserFacingError } from '../../utils/UserFacingError';
import { MAX_FIELD_COUNT } from './schemas';
import type { FieldType, Form, FormField, FormResponse } from './schemas';

const CHOICE_LIMITS = { minCount: 2, maxCount: 200, maxLength: 100 };

/** Converts the text of the editor, one choice on each line, to distinct choices. */
export const choicesTextSchema = z
  .string()
  .transform(text =>
    [...new Set(text.split('\n').map(line => line.trim()))].filter(Boolean),
  )
  .refine(
    ({ length }) =>
      length >= CHOICE_LIMITS.minCount && length <= CHOICE_LIMITS.maxCount,
    {
      error: () => i18n.t('forms:errors.choiceCount', CHOICE_LIMITS),
    },
  )
  .refine(
    choices => choices.every(({ length }) => length <= CHOICE_LIMITS.maxLength),
    {
      error: () => i18n.t('forms:errors.choiceLength', CHOICE_LIMITS),
    },
  );

export function createField(
  type: FieldType,
  properties?: Partial<FormField>,
): FormField {
  return {
    id: createId(),
    label: '',
    type,
    required: false,
    choices: [],
    ...properties,
  };
}

/** Inserts a new or deleted `field` at `index`, which defaults to the end. */
export function insertField(
  form: Form,
  field: FormField,
  index = Infinity,
): Form {
  assertCanAddField(form);
  const fields = [...form.fields];
  fields.splice(index, 0, field);
  return {
    ...form,
    fields,
    deletedFields: form.deletedFields.filter(({ id }) => id !== field.id),
  };
}

export function replaceField(form: Form, field: FormField): Form {
  return {
    ...form,
    fields: form.fields.map(current =>
      current.id === field.id ? field : current,
    ),
  };
}

export function deleteField(form: Form, fieldId: string): Form {
  return {
    ...form,
    fields: form.fields.filter(({ id }) => id !== fieldId),
    deletedFields: [
      ...form.deletedFields,
      ...form.fields.filter(({ id }) => id === fieldId),
    ],
  };
}

export function assertCanAddField({ fields }: Form): void {
  if (fields.length >= MAX_FIELD_COUNT) {
    throw new UserFacingError(
      i18n.t('forms:errors.tooManyFields', { limit: MAX_FIELD_COUNT }),
    );
  }
}

/** Returns the current fields, and then the deleted fields that `responses` answer, labelled as deleted. */
export function listReportedFields(
  form: Form,
  responses: FormResponse[],
): FormField[] {
  const answeredDeletedFields = form.deletedFields
    .filter(({ id }) => responses.some(({ values }) => id in values))
    .map(field => ({
      ...field,
      label: i18n.t('forms:responses.deletedField', { label: field.label }),
    }));
  return [...form.fields, ...answeredDeletedFields];
}
