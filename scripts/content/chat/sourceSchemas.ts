import { z } from 'zod';
import type {
  FollowUp,
  Reply,
} from '../../../src/features/chat/engine/contentTypes';

// YAML reads a bare keyword or suggestion such as 12 as a number.
const textSchema = z.union([
  z.string().trim().min(1),
  z.number().transform(String),
]);
const textListSchema = z.array(textSchema).min(1);

const replySchema: z.ZodType<Reply> = z.lazy(() =>
  z.preprocess(
    value => (typeof value === 'string' ? { text: value } : value),
    z.strictObject({
      text: textSchema,
      timeOfDay: z
        .enum(['morning', 'afternoon', 'evening', 'night'])
        .optional(),
      suggestions: textListSchema.optional(),
      followUp: followUpSchema.optional(),
    }),
  ),
);
const repliesSchema = z.array(replySchema).min(1);

const followUpSchema: z.ZodType<FollowUp> = z
  .strictObject({
    yes: repliesSchema,
    no: repliesSchema,
    unsure: repliesSchema,
    why: repliesSchema,
    andYou: repliesSchema,
    choices: z.array(
      z.strictObject({ keywords: textListSchema, replies: repliesSchema }),
    ),
    other: repliesSchema,
  })
  .partial();

export const intentSchema = z.strictObject({
  id: z.string().regex(/^[a-z]\w*\.[a-z]\w*$/i),
  negatedIntent: z.string().optional(),
  repeatable: z.boolean().optional(),
  random: z.boolean().optional(),
  patterns: textListSchema,
  replies: repliesSchema,
  followUp: followUpSchema.optional(),
});

const factQuerySchema = z.strictObject({
  type: z.string(),
  subject: z.string().optional(),
});

export const ruleSchema = z.strictObject({
  id: z.string(),
  match: textListSchema.optional(),
  ignore: textListSchema.optional(),
  opener: z.string().optional(),
  rewrite: z.string().optional(),
  remember: factQuerySchema
    .extend({
      value: z.string(),
      day: z.string().optional(),
      properNoun: z.boolean().optional(),
    })
    .optional(),
  recall: factQuerySchema.optional(),
  forget: z.string().optional(),
  replies: repliesSchema.optional(),
  followUp: followUpSchema.optional(),
});

export const reminderSchema = z.strictObject({
  id: z.string(),
  factType: z.string(),
  timing: z.enum(['past', 'upcoming']).optional(),
  after: textListSchema,
  replies: repliesSchema,
  followUp: followUpSchema.optional(),
});

export const crisisExamplesSchema = z.strictObject({
  crisis: textListSchema,
  ordinary: textListSchema,
});

export const wordListsSchema = z.record(z.string(), textListSchema);

export type IntentSource = z.infer<typeof intentSchema>;
export type RuleSource = z.infer<typeof ruleSchema>;
export type ReminderSource = z.infer<typeof reminderSchema>;
export type CrisisExamples = z.infer<typeof crisisExamplesSchema>;
export type WordLists = z.infer<typeof wordListsSchema>;
