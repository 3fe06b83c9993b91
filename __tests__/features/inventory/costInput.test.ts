import { formatCostInput } from '../../../src/features/inventory/costInput';
import { itemFormSchema } from '../../../src/features/inventory/inputSchemas';
import { i18n } from '../../../src/i18n/i18n';
import { LANGUAGES } from '../../../src/i18n/languages';

const costSchema = itemFormSchema.shape.unitCost;

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['en', '1,500', 1500],
  ['ar', '1,500', 1500],
  ['fr', '1,42', 1.42],
  ['fr', '1.42', 1.42],
  ['fr', '1 500', 1500],
  ['es', '1.500,50', 1500.5],
  ['es', '1,500.50', 1500.5],
])('in %s, reads the cost %s as %d', async (language, text, expected) => {
  await i18n.changeLanguage(language);

  expect(costSchema.parse(text)).toBe(expected);
});

test.each([
  ['fr', '1.500', 'Saisissez 1,5 ou 1500'],
  ['es', '1,125', 'Escribe 1125 o 1,1250'],
])('in %s, asks which amount %s means', async (language, text, expected) => {
  await i18n.changeLanguage(language);

  expect(costSchema.safeParse(text).error.issues[0].message).toBe(expected);
});

test.each(LANGUAGES)(
  'in %s, reads back a cost with three decimals',
  async language => {
    await i18n.changeLanguage(language);

    expect(costSchema.parse(formatCostInput(1.125))).toBe(1.125);
  },
);
