import { randomUUID } from 'node:crypto';
import type { Answer, Form, FormResponse } from '../src/features/forms/schemas';
import { getChildKey } from '../src/storage/childRecords';

const MINUTE_MS = 60_000;

/** Each row holds one response's answers in field order, with null for a blank. The last row is the newest. */
export function buildResponses(
  form: Form,
  rows: (Answer | null)[][],
): FormResponse[] {
  return rows.map((answers, rowIndex) => ({
    id: randomUUID(),
    formId: form.id,
    values: Object.fromEntries(
      answers
        .map((answer, index) => [form.fields[index]?.id, answer])
        .filter(([, answer]) => answer !== null),
    ),
    createdAt: new Date(
      Date.now() - (rows.length - rowIndex) * MINUTE_MS,
    ).toISOString(),
  }));
}

export function getResponseKey({ formId, id }: FormResponse) {
  return getChildKey(formId, id);
}
