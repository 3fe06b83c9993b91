import { z } from 'zod';
import { defineCollection } from '../../storage/collection';
import { AUTO_DETECT, LANGUAGE_CODES } from './languages';

export const languageCodeSchema = z.enum(LANGUAGE_CODES);

const translationLogSchema = z.object({
  id: z.uuid(),
  /** The detected language, when the source was auto-detect. */
  sourceLang: languageCodeSchema,
  targetLang: languageCodeSchema,
  input: z.string().min(1),
  output: z.string().min(1),
  createdAt: z.iso.datetime(),
});
export type TranslationLog = z.infer<typeof translationLogSchema>;
export type Translation = Omit<TranslationLog, 'id' | 'createdAt'>;

const draftSchema = z.object({
  sourceLang: languageCodeSchema.or(z.literal(AUTO_DETECT)),
  targetLang: languageCodeSchema,
  input: z.string(),
  /** Most recently chosen first. */
  recentLangs: z.array(languageCodeSchema),
});
export type Draft = z.infer<typeof draftSchema>;

export const translationLogCollection = defineCollection({
  databaseName: 'translate',
  name: 'translationLog',
  schema: translationLogSchema,
});

export const DRAFT_KEY = 'current';
export const draftCollection = defineCollection({
  databaseName: 'translate',
  name: 'draft',
  schema: draftSchema,
  isDeviceOnly: true,
});
