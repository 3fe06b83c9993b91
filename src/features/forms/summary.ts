import type { Answer, FormField, FormResponse } from './schemas';

/** A longer list of choices charts only those that were chosen. */
const MAX_FULLY_CHARTED_CHOICE_COUNT = 10;

/** Returns the answers to `field`, in the order of `responses` and without blanks. */
export function listAnswers(
  field: FormField,
  responses: FormResponse[],
): Answer[] {
  return responses
    .map(({ values }) => values[field.id])
    .filter(answer => answer !== undefined);
}

/** Includes choices that were removed from `field` after being chosen. */
export function countChoices(
  { choices }: FormField,
  answers: Answer[],
): { choice: string; count: number }[] {
  const counts = new Map(choices.map(choice => [choice, 0]));
  for (const choice of answers.map(String)) {
    counts.set(choice, (counts.get(choice) ?? 0) + 1);
  }
  return [...counts]
    .map(([choice, count]) => ({ choice, count }))
    .filter(
      ({ count }) =>
        count > 0 || choices.length <= MAX_FULLY_CHARTED_CHOICE_COUNT,
    );
}

/** Requires at least one number. */
export function summarizeNumbers(
  numbers: number[],
): Record<'average' | 'total' | 'lowest' | 'highest', number> {
  const total = numbers.reduce((sum, value) => sum + value);
  return {
    average: total / numbers.length,
    total,
    lowest: numbers.reduce((lowest, value) => Math.min(lowest, value)),
    highest: numbers.reduce((highest, value) => Math.max(highest, value)),
  };
}
