import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import {
  formatNumberInput,
  MAX_DIGIT_COUNT,
  parseNumberInput,
} from './numberInput';
import type { Answer, Answers, FormField, Inputs } from './schemas';

const MAX_TEXT_LENGTH = 3000;

/** Returns an input for each of `fields`, filled from a draft or from stored answers. */
export function createInputs(
  fields: FormField[],
  values: Answers = {},
): Inputs {
  return Object.fromEntries(
    fields.map(({ id, type }) => {
      const value = values[id] ?? (type === 'checkbox' ? false : '');
      return [id, typeof value === 'number' ? formatNumberInput(value) : value];
    }),
  );
}

/** Returns the schema that validates the inputs of `fields` and converts them to answers. */
export function createAnswersSchema(
  fields: FormField[],
): z.ZodType<Answers, Inputs> {
  const shape = Object.fromEntries(
    fields.map(field => [field.id, createAnswerSchema(field)]),
  );
  return z
    .object(shape)
    .transform(answers =>
      Object.fromEntries(
        Object.entries(answers).filter(([, answer]) => answer !== ''),
      ),
    );
}

/** The schema's output is the empty string for an optional field that is blank. */
function createAnswerSchema({
  type,
  required,
}: FormField): z.ZodType<Answer, Inputs[string]> {
  const missingError = { error: () => i18n.t(`forms:types.${type}.missing`) };
  if (type === 'checkbox') {
    return z
      .boolean()
      .refine(isChecked => isChecked || !required, missingError);
  }
  const textSchema = z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH)
    .refine(text => text !== '' || !required, missingError);
  if (type !== 'number') {
    return textSchema;
  }
  return textSchema
    .refine(text => text === '' || parseNumberInput(text) !== null, {
      error: () => i18n.t('forms:errors.invalidNumber'),
    })
    .refine(text => (text.match(/\p{Nd}/gu) ?? []).length <= MAX_DIGIT_COUNT, {
      error: () =>
        i18n.t('forms:errors.tooManyDigits', { limit: MAX_DIGIT_COUNT }),
    })
    .transform(text => parseNumberInput(text) ?? '');
}

/** Returns `editedAnswers` together with the stored answers to fields that the form no longer shows. */
export function mergeAnswers(
  fields: FormField[],
  storedAnswers: Answers,
  editedAnswers: Answers,
): Answers {
  const hiddenEntries = Object.entries(storedAnswers).filter(
    ([fieldId]) => !fields.some(({ id }) => id === fieldId),
  );
  return { ...Object.fromEntries(hiddenEntries), ...editedAnswers };
}
