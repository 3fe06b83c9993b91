import { z } from 'zod';
import { defineCollection } from '../../storage/collection';

const MAX_NOTE_LENGTH = 2000;

export const BIBLE_EDITION_IDS = ['web', 'kjv'] as const;
export type BibleEditionId = (typeof BIBLE_EDITION_IDS)[number];

/** A chapter, a verse or a range of verses. Numbers are one-based. */
export const textLocationSchema = z.object({
  bookId: z.string().min(1),
  chapter: z.int().positive(),
  /** In a story or speech, the number of a paragraph. */
  verse: z.int().positive().optional(),
  endVerse: z.int().positive().optional(),
});
export type TextLocation = z.infer<typeof textLocationSchema>;

const storedLocationSchema = textLocationSchema.omit({ endVerse: true });

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);

const bookmarkSchema = storedLocationSchema.extend({
  /** Derived from the location, so that a location has at most one bookmark. */
  id: z.string().min(1),
  note: noteSchema,
  createdAt: z.iso.datetime(),
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

const readingPositionSchema = storedLocationSchema.extend({
  /** Equal to `bookId`: each book has one position. */
  id: z.string().min(1),
  updatedAt: z.iso.datetime(),
});
export type ReadingPosition = z.infer<typeof readingPositionSchema>;

export const preferencesSchema = z.object({
  bibleEdition: z.enum(BIBLE_EDITION_IDS).default('web'),
  isQuranTranslationShown: z.boolean().default(true),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const bookmarkCollection = defineCollection({
  databaseName: 'library',
  name: 'bookmark',
  schema: bookmarkSchema,
});

export const positionCollection = defineCollection({
  databaseName: 'library',
  name: 'position',
  schema: readingPositionSchema,
});

export const PREFERENCES_KEY = 'current';
export const preferencesCollection = defineCollection({
  databaseName: 'library',
  name: 'preferences',
  schema: preferencesSchema,
});
