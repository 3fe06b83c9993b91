import {
  exportItems,
  exportMoves,
} from '../../../src/features/inventory/csvExport';
import { listDrafts } from '../../../src/features/inventory/import/importPlan';
import { i18n } from '../../../src/i18n/i18n';
import { LANGUAGES } from '../../../src/i18n/languages';
import {
  buildItemDraft,
  planCsvImport,
  seedInventory,
} from '../../../test/inventory';

async function exportAndImport(draft) {
  const { stores, services } = await seedInventory([draft]);
  await exportItems(stores);
  return listDrafts(planCsvImport(services.sharing.sharedFiles[0].text));
}

afterEach(() => i18n.changeLanguage('en'));

test.each([
  { name: '=SUM(A1)' },
  { name: "'=SUM(A1)" },
  { name: '5" nail; zinc, boxed' },
  { name: 'Total' },
  { name: 'زيت 🌻' },
  { sku: '007' },
  { sku: '6151100030214' },
  { sku: '-5' },
  { unitCost: 1.125 },
  { unitCost: 0.0001 },
  { unitCost: 9_999_999_999.9999, qty: 1_000_000_000 },
])('imports an exported item with %j unchanged', async overrides => {
  const draft = buildItemDraft({ sku: 'R1', ...overrides });

  expect(await exportAndImport(draft)).toEqual([draft]);
});

test.each(LANGUAGES)(
  'imports every column of an export in %s',
  async language => {
    await i18n.changeLanguage(language);
    const draft = buildItemDraft({
      sku: 'R1',
      unit: 'bag',
      unitCost: 1500.5,
      reorderLevel: 2,
    });

    expect(await exportAndImport(draft)).toEqual([draft]);
  },
);

test('exports moves oldest first, with a formula as text and a negative change as a number', async () => {
  jest.useFakeTimers({ now: new Date(2027, 6, 10, 9, 30) });
  const { stores, services, recordMove, itemId } = await seedInventory([
    { sku: 'R1', qty: 8 },
  ]);
  await recordMove(itemId, 'out', 5, '=SUM(A1)');

  await exportMoves(stores);

  expect(services.sharing.sharedFiles[0].text.trim().split('\r\n')).toEqual([
    'Date,Name,SKU,Move,Change,Balance,Note',
    '2027-07-10 09:30:00,Rice,R1,Opening stock,8,8,',
    `2027-07-10 09:30:00,Rice,R1,Stock out,-5,3,"'=SUM(A1)"`,
  ]);
});
