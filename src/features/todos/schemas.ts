import { z } from 'zod';
import { defineCollection } from '../../storage/collection';
import { calendarDateSchema } from '../../utils/calendarDate';

export const MAX_TODO_TITLE_LENGTH = 200;
/** Highest first. */
export const PRIORITIES = [1, 2, 3] as const;
export const DEFAULT_PRIORITY = 2;

export const todoFormSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TODO_TITLE_LENGTH),
  due: calendarDateSchema.nullable(),
  priority: z.literal(PRIORITIES),
});

const todoSchema = todoFormSchema.extend({
  id: z.uuid(),
  done: z.boolean(),
  createdAt: z.iso.datetime(),
  lastCompletedAt: z.iso.datetime().optional(),
  /** The ID of the record, in another feature, that the task was created for. */
  sourceId: z.uuid().optional(),
});
export type Todo = z.infer<typeof todoSchema>;
export type TodoDraft = Pick<Todo, 'title'> &
  Partial<Pick<Todo, 'due' | 'priority' | 'sourceId'>>;

export const todoCollection = defineCollection({
  databaseName: 'todos',
  name: 'todo',
  schema: todoSchema,
});
