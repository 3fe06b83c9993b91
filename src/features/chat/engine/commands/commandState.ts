import { z } from 'zod';
import { cardSchema } from './cards';

const slotsSchema = z.record(z.string(), z.string().optional());

const requestSchema = z.object({
  commandName: z.string(),
  handlerName: z.string(),
  slots: slotsSchema,
});

const choiceSchema = z.object({
  value: z.string(),
  /** A labelled choice is also selected by its letter or position. */
  label: z.string().optional(),
  /** The list in phrases.yaml whose entries select the choice. */
  phraseName: z.string().optional(),
});

/** Its answer is stored in `slotName`, and the request is handled again. */
const questionSchema = z.object({
  slotName: z.string(),
  answers: z.union([z.enum(['number', 'text']), z.array(choiceSchema)]),
});

export const commandStateSchema = z.object({
  lastCommand: z
    .object({
      turnIndex: z.number(),
      request: requestSchema,
      question: questionSchema.optional(),
      wasQuestionRepeated: z.boolean().optional(),
      isRepeatable: z.boolean().optional(),
      subjectSlotName: z.string().optional(),
      suggestions: z.array(z.string()).optional(),
      cards: z.array(cardSchema),
    })
    .nullable(),
  lastChange: z
    .object({ turnIndex: z.number(), cards: z.array(cardSchema) })
    .nullable(),
  undoneChangeIds: z.array(z.uuid()),
  scripture: z.enum(['bible', 'quran']).nullable(),
});

export type Slots = z.infer<typeof slotsSchema>;
export type CommandRequest = z.infer<typeof requestSchema>;
export type Choice = z.infer<typeof choiceSchema>;
export type Question = z.infer<typeof questionSchema>;
export type CommandState = z.infer<typeof commandStateSchema>;
export type LastCommand = NonNullable<CommandState['lastCommand']>;

export function createCommandState(): CommandState {
  return {
    lastCommand: null,
    lastChange: null,
    undoneChangeIds: [],
    scripture: null,
  };
}
