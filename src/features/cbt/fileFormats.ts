import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';
import { findQuestionProblem } from './questions';
import {
  attemptSchema,
  MAX_QUESTION_COUNT,
  questionSchema,
  testSettingsSchema,
} from './schemas';
import { getDurationSeconds } from './scoring';

const FILE_VERSION = 1;

const envelopeSchema = z.object({
  format: z.enum(['mynah-test', 'mynah-result']),
  version: z.int().positive(),
  content: z.unknown(),
});
type Envelope = z.infer<typeof envelopeSchema>;

interface FileFormat<Content> {
  name: Envelope['format'];
  contentSchema: z.ZodType<Content>;
}

const sharedTestSchema = testSettingsSchema.extend({
  questions: z
    .array(
      questionSchema
        .extend({ id: z.uuid() })
        .refine(question => findQuestionProblem(question) === null),
    )
    .min(1)
    .max(MAX_QUESTION_COUNT)
    .refine(
      questions =>
        new Set(questions.map(({ id }) => id)).size === questions.length,
    ),
});
export type SharedTest = z.infer<typeof sharedTestSchema>;

/** Holds neither the questions nor a score: the importing phone marks the answers itself. */
const sharedResultSchema = attemptSchema
  .omit({ testId: true, score: true, total: true })
  .refine(result => getDurationSeconds(result) >= 0);

export const TEST_FILE_FORMAT: FileFormat<SharedTest> = {
  name: 'mynah-test',
  contentSchema: sharedTestSchema,
};

export const RESULT_FILE_FORMAT: FileFormat<
  z.infer<typeof sharedResultSchema>
> = { name: 'mynah-result', contentSchema: sharedResultSchema };

/** Writes only the fields of `content` that `format` declares. */
export function serializeFile<Content>(
  format: FileFormat<Content>,
  content: NoInfer<Content>,
): string {
  return JSON.stringify({
    format: format.name,
    version: FILE_VERSION,
    content: format.contentSchema.parse(content),
  });
}

export function parseFile<Content>(
  format: FileFormat<Content>,
  text: string,
): Content {
  const envelope = parseEnvelope(text);
  if (envelope.format !== format.name) {
    throw new UserFacingError(
      i18n.t(`cbt:errors.otherFormat.${envelope.format}`),
    );
  }
  if (envelope.version > FILE_VERSION) {
    throw new UserFacingError(i18n.t('cbt:errors.newerFile'));
  }
  const result = format.contentSchema.safeParse(envelope.content);
  if (!result.success) {
    throw new UserFacingError(i18n.t('cbt:errors.invalidFile'));
  }
  return result.data;
}

function parseEnvelope(text: string): Envelope {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    throw new UserFacingError(i18n.t('cbt:errors.invalidFile'));
  }
}
