import { z } from 'zod';
import { isRefusal } from '../../api/apiErrors';
import { describeError } from '../../i18n/describeError';
import { i18n } from '../../i18n/i18n';
import { ROLES } from './schemas';

const MAX_SUBJECT_COUNT = 10;
const MAX_SUBJECT_LENGTH = 40;
const MAX_BIO_LENGTH = 500;
/** Latin, Arabic and full-width commas and semicolons, and line breaks. */
const SUBJECT_SEPARATOR_PATTERN = /[,;،؛，；、\n]/;

// The server also checks uniqueness and invisible characters.
const nicknameSchema = z.string().trim().normalize().min(3).max(20);

const subjectsSchema = z.string().transform(text =>
  text
    .split(SUBJECT_SEPARATOR_PATTERN)
    .map(subject => subject.trim())
    .filter(Boolean),
);

export const joinFormSchema = z.object({ nickname: nicknameSchema });

export const profileFormSchema = joinFormSchema
  .extend({
    role: z.enum(ROLES),
    subjects: subjectsSchema,
    bio: z.string().trim().max(MAX_BIO_LENGTH),
  })
  .refine(
    ({ role, subjects }) => role !== 'instructor' || areSubjectsValid(subjects),
    {
      path: ['subjects'],
      error: () => i18n.t('members:validation.subjects'),
    },
  )
  // The subjects field is hidden for other roles, so the server keeps its stored value.
  .transform(({ subjects, ...profile }) =>
    profile.role === 'instructor' ? { ...profile, subjects } : profile,
  );

function areSubjectsValid(subjects: string[]): boolean {
  return (
    subjects.length > 0 &&
    subjects.length <= MAX_SUBJECT_COUNT &&
    subjects.every(subject => subject.length <= MAX_SUBJECT_LENGTH)
  );
}

/** Returns the field error for a refused nickname, and rethrows any other `error`. */
export function getNicknameError(error: unknown): { message: string } {
  if (isRefusal(error, 'taken') || isRefusal(error, 'invalid_nickname')) {
    return { message: describeError(error) };
  }
  throw error;
}
