import type { ParseKeys } from 'i18next';
import { i18n } from '../../i18n/i18n';
import { createId } from '../../utils/createId';
import { createField } from './fields';
import type { FieldType, Form, FormField } from './schemas';

export const TEMPLATE_NAMES = ['attendance', 'order', 'feedback'] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

interface TemplateField {
  type: FieldType;
  labelKey: ParseKeys<'forms'>;
  /** Its translation has one choice on each line. */
  choicesKey?: ParseKeys<'forms'>;
  required?: boolean;
}

const TEMPLATE_FIELDS: Record<TemplateName, TemplateField[]> = {
  attendance: [
    { type: 'text', labelKey: 'attendance.name', required: true },
    { type: 'date', labelKey: 'attendance.date', required: true },
    {
      type: 'choice',
      labelKey: 'attendance.status',
      choicesKey: 'attendance.statusChoices',
      required: true,
    },
    { type: 'text', labelKey: 'attendance.note' },
  ],
  order: [
    { type: 'text', labelKey: 'order.customer', required: true },
    { type: 'text', labelKey: 'order.phone' },
    { type: 'text', labelKey: 'order.item', required: true },
    { type: 'number', labelKey: 'order.quantity', required: true },
    { type: 'date', labelKey: 'order.deliveryDate' },
    {
      type: 'choice',
      labelKey: 'order.payment',
      choicesKey: 'order.paymentChoices',
    },
    { type: 'checkbox', labelKey: 'order.paid' },
  ],
  feedback: [
    {
      type: 'choice',
      labelKey: 'feedback.rating',
      choicesKey: 'feedback.ratingChoices',
      required: true,
    },
    { type: 'text', labelKey: 'feedback.suggestion' },
    { type: 'checkbox', labelKey: 'feedback.recommends' },
    { type: 'text', labelKey: 'feedback.name' },
  ],
};

export function createForm(title: string, fields: FormField[] = []): Form {
  return {
    id: createId(),
    title,
    fields,
    deletedFields: [],
    createdAt: new Date().toISOString(),
  };
}

/** Returns a new form worded in the interface language. */
export function createFormFromTemplate(name: TemplateName): Form {
  const t = i18n.getFixedT(null, 'forms');
  const fields = TEMPLATE_FIELDS[name].map(
    ({ type, labelKey, choicesKey, required = false }) =>
      createField(type, {
        label: t(labelKey),
        required,
        choices: choicesKey ? t(choicesKey).split('\n') : [],
      }),
  );
  return createForm(t(`${name}.title`), fields);
}
