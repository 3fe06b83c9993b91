import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from './i18n';

/**
 * Returns a react-hook-form resolver that words the length rules of strings in
 * the interface language. Any other rule sets `{ error: () => i18n.t(key) }`.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return zodResolver(schema, { error: describeIssue });
}

export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return issue.minimum === 1
      ? i18n.t('validation.required')
      : i18n.t('validation.minLength', { limit: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('validation.maxLength', { limit: Number(issue.maximum) });
  }
  return undefined;
}
