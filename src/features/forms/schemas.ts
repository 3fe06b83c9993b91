import { z } from 'zod';
import { defineCollection } from '../../storage/collection';

export const MAX_FIELD_COUNT = 100;
export const FIELD_TYPES = [
  'text',
  'number',
  'date',
  'choice',
  'checkbox',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** A form's title or a field's label. */
export const labelSchema = z.string().trim().min(1).max(200);

const fieldSchema = z.object({
  id: z.uuid(),
  label: labelSchema,
  /** Never changes, so every stored answer matches it. */
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  choices: z.array(z.string()),
});
export type FormField = z.infer<typeof fieldSchema>;

const formSchema = z.object({
  id: z.uuid(),
  title: labelSchema,
  fields: z.array(fieldSchema).max(MAX_FIELD_COUNT),
  /** Kept to label the answers that responses still hold. */
  deletedFields: z.array(fieldSchema),
  createdAt: z.iso.datetime(),
});
export type Form = z.infer<typeof formSchema>;

const answerSchema = z.union([z.string(), z.number(), z.boolean()]);
export type Answer = z.infer<typeof answerSchema>;

const responseSchema = z.object({
  id: z.uuid(),
  formId: z.uuid(),
  /** By field ID. A field that was left blank has no entry. */
  values: z.record(z.string(), answerSchema),
  createdAt: z.iso.datetime(),
});
export type FormResponse = z.infer<typeof responseSchema>;
export type Answers = FormResponse['values'];

const draftSchema = z.object({
  /** By field ID, as typed and not yet validated. */
  inputs: z.record(z.string(), z.union([z.string(), z.boolean()])),
});
export type Inputs = z.infer<typeof draftSchema>['inputs'];

const databaseName = 'forms';

export const formCollection = defineCollection({
  databaseName,
  name: 'form',
  schema: formSchema,
});

/** Keyed by `<formId>/<responseId>`. */
export const responseCollection = defineCollection({
  databaseName,
  name: 'response',
  schema: responseSchema,
});

/** A form's unfinished response, keyed by `formId`. */
export const draftCollection = defineCollection({
  databaseName,
  name: 'draft',
  schema: draftSchema,
});
