import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { parseDecimal } from '../../utils/parseDecimal';
import { formatCostInput, listCostReadings } from './costInput';
import { hasSupportedPrecision, MAX_FRACTION_DIGITS } from './money';

export const MAX_QUANTITY = 1_000_000_000;
const MAX_UNIT_COST = 10_000_000_000;
const MAX_NAME_LENGTH = 160;
const MAX_SKU_LENGTH = 64;
const MAX_UNIT_LENGTH = 30;
const MAX_NOTE_LENGTH = 200;
/** How a spreadsheet saves a long barcode after rounding it, such as 6.1511E+12. */
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;

function createRangeSchema(limit: number): z.ZodNumber {
  return z
    .number({ error: () => i18n.t('inventory:errors.notNumber') })
    .min(0, { error: () => i18n.t('inventory:errors.negative') })
    .max(limit, {
      error: () => i18n.t('inventory:errors.tooLarge', { limit }),
    });
}

const quantitySchema = createRangeSchema(MAX_QUANTITY).refine(
  Number.isInteger,
  {
    error: () => i18n.t('inventory:errors.notWhole'),
  },
);

const unitCostSchema = createRangeSchema(MAX_UNIT_COST).refine(
  hasSupportedPrecision,
  {
    error: () =>
      i18n.t('inventory:errors.tooPrecise', { limit: MAX_FRACTION_DIGITS }),
  },
);

/** The rules for an item's values, whether typed or imported. */
export const itemInputSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  sku: z
    .string()
    .trim()
    .max(MAX_SKU_LENGTH)
    .refine(sku => !EXPONENT_PATTERN.test(sku), {
      error: () => i18n.t('inventory:errors.roundedSku'),
    }),
  unit: z.string().trim().max(MAX_UNIT_LENGTH),
  unitCost: unitCostSchema,
  qty: quantitySchema,
  reorderLevel: quantitySchema,
});
export type ItemInput = z.infer<typeof itemInputSchema>;
export type ItemField = keyof ItemInput;
export const ITEM_FIELDS = itemInputSchema.keyof().options;

/** Text that is not a number becomes NaN, which a number schema rejects. */
function parseTypedNumber(text: string): number {
  return parseDecimal(text) ?? NaN;
}

const typedQuantitySchema = z
  .string()
  // Many users write a thousand as 1.000, which must not be recorded as 1.
  .refine(text => !text.includes('.'), {
    error: () => i18n.t('inventory:errors.notWhole'),
  })
  .transform(parseTypedNumber)
  .pipe(quantitySchema);
const typedCostSchema = z
  .string()
  .refine(text => listCostReadings(text).length <= 1, {
    error: ({ input }) => {
      const [first, second] = listCostReadings(String(input)).map(amount =>
        formatCostInput(amount),
      );
      return i18n.t('inventory:errors.ambiguousCost', { first, second });
    },
  })
  .transform(parseTypedNumber)
  .pipe(unitCostSchema);
const blankAsZeroSchema = z.string().transform(text => text.trim() || '0');

export const itemFormSchema = itemInputSchema.extend({
  unitCost: blankAsZeroSchema.pipe(typedCostSchema),
  qty: blankAsZeroSchema.pipe(typedQuantitySchema),
  reorderLevel: blankAsZeroSchema.pipe(typedQuantitySchema),
});
export type ItemFormValues = z.input<typeof itemFormSchema>;

export const moveFormSchema = z.object({
  qty: typedQuantitySchema,
  note: z.string().trim().max(MAX_NOTE_LENGTH),
});
