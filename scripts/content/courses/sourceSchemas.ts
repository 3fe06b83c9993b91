import iconGlyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { z } from 'zod';
import type { IconName } from '../../../src/components/Icon';
import { CATEGORIES } from '../../../src/features/courses/content/contentTypes';
import { COVER_COLORS, type CoverColorName } from '../../../src/theme/colors';

const MAX_SUMMARY_LENGTH = 110;
const QUESTION_COUNT = 5;
const OPTION_COUNT = 4;

const textSchema = z.string().trim().min(1);

export const courseSourceSchema = z.strictObject({
  title: textSchema,
  category: z.enum(CATEGORIES),
  order: z.int().positive(),
  summary: textSchema.max(MAX_SUMMARY_LENGTH),
  keywords: z.array(textSchema).default([]),
  icon: z.enum(
    Object.keys(iconGlyphs) as IconName[],
    'Expected an Ionicons name',
  ),
  cover: z.enum(Object.keys(COVER_COLORS) as CoverColorName[]),
});

const questionSourceSchema = z.strictObject({
  prompt: textSchema,
  options: z
    .array(textSchema)
    .length(OPTION_COUNT)
    .refine(
      options => new Set(options).size === options.length,
      'Expected distinct options',
    ),
  correctIndex: z.int().nonnegative().lt(OPTION_COUNT),
  explanation: textSchema,
});

export const quizSourceSchema = z
  .array(questionSourceSchema)
  .length(QUESTION_COUNT);
