import { formatDate } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { parseCalendarDate } from '../../utils/calendarDate';
import type { Answer, Form, FormField, FormResponse } from './schemas';

const HEADLINE_ANSWER_COUNT = 4;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function formatAnswer({ type }: FormField, answer: Answer): string {
  if (typeof answer === 'boolean') {
    return i18n.t(answer ? 'forms:yes' : 'forms:no');
  }
  if (typeof answer === 'number') {
    return i18n.t('forms:exactNumber', { value: answer });
  }
  return type === 'date' ? formatDate(parseCalendarDate(answer)) : answer;
}

/** Returns the first answers that mean something without their label, each on one line. */
export function listHeadlineAnswers(
  { fields }: Form,
  { values }: FormResponse,
): string[] {
  return fields
    .filter(({ id, type }) => type !== 'checkbox' && id in values)
    .slice(0, HEADLINE_ANSWER_COUNT)
    .map(field =>
      formatAnswer(field, values[field.id] ?? '').replace(/\s+/g, ' '),
    );
}

/** Isolates each answer's direction: next to Arabic text, the digit groups of a phone number would be reversed. */
export function joinAnswers(answers: Answer[]): string {
  return answers
    .map(answer => FIRST_STRONG_ISOLATE + answer + POP_DIRECTIONAL_ISOLATE)
    .join(' · ');
}
