import { z } from 'zod';
import { defineCollection } from '../../storage/collection';

const lessonProgressSchema = z.object({
  lessonId: z.string().min(1),
  done: z.boolean(),
  doneAt: z.iso.datetime().nullable(),
  /** The latest opening, which decides where Continue leads. */
  openedAt: z.iso.datetime(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

/** Keyed by `lessonId`. A lesson has a record once it has been opened. */
export const lessonProgressCollection = defineCollection({
  databaseName: 'courses',
  name: 'lessonProgress',
  schema: lessonProgressSchema,
});
