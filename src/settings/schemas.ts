import { z } from 'zod';
import { LANGUAGE_PREFERENCES } from '../i18n/languages';
import { defineCollection } from '../storage/collection';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const MIN_READING_FONT_SIZE = 14;
export const MAX_READING_FONT_SIZE = 30;

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES).default('system'),
  language: z.enum(LANGUAGE_PREFERENCES).default('system'),
  /** ISO 4217 code. Null follows the phone's region. */
  currencyCode: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable()
    .default(null),
  readingFontSize: z
    .int()
    .min(MIN_READING_FONT_SIZE)
    .max(MAX_READING_FONT_SIZE)
    .default(18),
});

const consentsSchema = z.object({
  areEnhancedRepliesEnabled: z.boolean().default(false),
  isCrashReportingEnabled: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema> &
  z.infer<typeof consentsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  ...settingsSchema.parse({}),
  ...consentsSchema.parse({}),
};

export const SETTINGS_KEY = 'current';
export const settingsCollection = defineCollection({
  databaseName: 'settings',
  name: 'settings',
  schema: settingsSchema,
});

/** Separate from the other settings, so that restoring a backup never turns an upload on. */
export const consentsCollection = defineCollection({
  databaseName: 'settings',
  name: 'consents',
  schema: consentsSchema,
  isDeviceOnly: true,
});
