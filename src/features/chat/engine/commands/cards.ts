import { z } from 'zod';
import { calendarDateSchema } from '../../../../utils/calendarDate';

const todoSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  due: calendarDateSchema.nullable(),
  priority: z.literal([1, 2, 3]).optional(),
  done: z.boolean(),
  // Undo of a deletion restores these too.
  createdAt: z.iso.datetime().optional(),
  lastCompletedAt: z.iso.datetime().optional(),
  sourceId: z.uuid().optional(),
});
const todoUpdateSchema = todoSchema.pick({ due: true, done: true }).partial();

const itemSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  qty: z.int(),
  reorderLevel: z.int(),
});

const locationSchema = z.object({
  bookId: z.string(),
  chapter: z.int(),
  verse: z.int().optional(),
  endVerse: z.int().optional(),
});

/** A change to the user's records. The engine describes it, and `ChatTools` applies it. */
export const changeSchema = z.discriminatedUnion('type', [
  z.object({
    id: z.uuid(),
    type: z.enum(['addTodo', 'deleteTodo']),
    todo: todoSchema,
  }),
  z.object({
    id: z.uuid(),
    type: z.literal('updateTodo'),
    todoId: z.uuid(),
    before: todoUpdateSchema,
    after: todoUpdateSchema,
  }),
  z.object({
    id: z.uuid(),
    type: z.literal('moveStock'),
    itemId: z.uuid(),
    kind: z.enum(['in', 'out']),
    qty: z.int().positive(),
    /** The item's move count when the change was planned. */
    minSequence: z.int().nonnegative(),
  }),
]);

export const cardSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('todo'),
    todo: todoSchema,
    change: changeSchema.optional(),
  }),
  z.object({
    type: z.literal('item'),
    item: itemSchema,
    isLow: z.boolean(),
    change: changeSchema.optional(),
  }),
  z.object({
    type: z.literal('passage'),
    location: locationSchema,
    title: z.string(),
    translationName: z.string().optional(),
  }),
  z.object({
    type: z.literal('reading'),
    location: locationSchema,
    title: z.string(),
    readingMinutes: z.number(),
  }),
  z.object({
    type: z.literal('lesson'),
    lessonId: z.string(),
    title: z.string(),
    courseTitle: z.string(),
  }),
  z.object({ type: z.literal('tool'), tool: z.enum(['todos', 'inventory']) }),
]);

export type TodoSummary = z.infer<typeof todoSchema>;
export type TodoUpdate = z.infer<typeof todoUpdateSchema>;
export type ItemSummary = z.infer<typeof itemSchema>;
export type TextLocation = z.infer<typeof locationSchema>;
export type RecordChange = z.infer<typeof changeSchema>;
export type ReplyCard = z.infer<typeof cardSchema>;

export function getCardChange(card: ReplyCard): RecordChange | undefined {
  return 'change' in card ? card.change : undefined;
}

export function listCardChanges(cards: ReplyCard[] = []): RecordChange[] {
  return cards.flatMap(card => getCardChange(card) ?? []);
}
