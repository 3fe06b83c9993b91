import { listDrafts } from '../../../src/features/inventory/import/importPlan';
import {
  buildItemsCsv,
  planCsvImport,
  seedInventory,
} from '../../../test/inventory';

const RICE = {
  name: 'Rice',
  sku: '007',
  unit: '',
  unitCost: 1500.5,
  qty: 4,
  reorderLevel: 0,
};

function listCosts(text) {
  return listDrafts(planCsvImport(text)).map(draft => draft.unitCost);
}

async function planUpdate(text, updatesQuantities = false) {
  const { listItems } = await seedInventory([{ ...RICE, sku: 'RIC-50' }]);
  return planCsvImport(text, listItems(), updatesQuantities);
}

describe('layout', () => {
  test.each([
    ['a clean file', 'Name,SKU,Unit cost,Quantity\nRice,007,1500.50,4'],
    ['pasted cells', 'Name\tSKU\tUnit cost\tQuantity\nRice\t007\t1,500.50\t4'],
    [
      'reordered synonyms',
      'QTY,cost_price (NGN),Item Code,PRODUCT\n4.00,1500.5,007,Rice',
    ],
    [
      'a title and empty rows',
      'Items\n\nName;SKU;Cost;Qty\n;;;\nRice;007;1.500,50;4\n',
    ],
    [
      'French headers',
      "Désignation;Réf.;Prix d'achat;Qté\nRice;007;1 500,50 €;4",
    ],
    [
      'Arabic headers and digits',
      'الصنف,الكود,السعر,الكمية\nRice,007,١٥٠٠٫٥,٤',
    ],
    [
      'a price beside the cost',
      'Name,SKU,Price,Cost,Qty\nRice,007,1800,1500.5,4',
    ],
    [
      'a repeated header',
      'Name,SKU,Cost,Qty\nRice,007,1500.5,4\nName,SKU,Cost,Qty',
    ],
    ['a line of dashes', 'Name,SKU,Cost,Qty\n-----\nRice,007,1500.5,4'],
  ])('reads %s', (_description, text) => {
    expect(planCsvImport(text)).toMatchObject({
      added: [{ draft: RICE }],
      rejected: [],
    });
  });

  test.each([
    ['no header', 'Rice,4\nBeans,2', 'No Name column was found'],
    ['no items', 'Name,Qty\n', 'There are no items'],
    [
      'an unclosed quotation mark',
      'Name\nSalt\n"Rice\nBeans',
      'Row 3 has a stray quotation mark',
    ],
    [
      'two quantity columns',
      'Name,Qty,Stock\nRice,1,2',
      '“Qty” and “Stock” mean the same thing',
    ],
    [
      '20,001 rows',
      buildItemsCsv(20_001),
      'You can import 20,000 rows at a time',
    ],
  ])('refuses text with %s', (_description, text, expectedMessage) => {
    expect(() => planCsvImport(text)).toThrow(expectedMessage);
  });
});

test('joins a name that has a line break', () => {
  expect(planCsvImport('Name\n"Rice\n50 kg"').added[0].draft.name).toBe(
    'Rice 50 kg',
  );
});

describe('numbers', () => {
  test.each([
    ['₦1,500.50', 1500.5],
    ['N250', 250],
    [' ₦ -   ', 0],
    ['$.50', 0.5],
    ['GH₵ 12.5', 12.5],
    ['Rs.500', 500],
    ['₹1,25,000', 125000],
    ['KSh 90/=', 90],
    ['1 500 FCFA', 1500],
    ['1,42 EUR', 1.42],
    ['\u200f١٢ ج.م.\u200f', 12],
  ])('reads the cost %j as %d', (cell, expected) => {
    expect(listCosts(`Name;Cost\nRice;${cell}`)).toEqual([expected]);
  });

  test.each([
    ['Name;Cost\nRice;1.500\nSalt;2,25', 1500],
    ['Name;Cost\nRice;1,500\nSalt;2,25', 1.5],
    ['Name;Cost\nRice;1,500\nSalt;2.25', 1500],
    ['Name,Cost\nRice,"₦1,500"\nSalt,₦250', 1500],
  ])(
    'takes the decimal separator of %j from its other numbers',
    (text, expected) => {
      expect(listCosts(text)[0]).toBe(expected);
    },
  );

  test.each([
    'Name;Cost\nRice;1.500',
    'Name,Cost\nRice,"1,859"',
    'Name;Qty\nRice;2.000',
    'Name;Cost\nRice;1,500\nSalt;2.25\nOil;2,25',
  ])('does not guess the ambiguous number in %j', text => {
    expect(planCsvImport(text).rejected).toMatchObject([
      {
        rowNumber: 2,
        error: expect.stringContaining('Choose above how to read it'),
      },
    ]);
  });
});

describe('rejected rows', () => {
  test.each([
    ['Rice,R1,5k,1', 'Cost “5k”: Enter a number'],
    ['Rice,R1,5k€,1', 'Cost “5k€”: Enter a number'],
    ['Rice,R1,50¢,1', 'Cost “50¢”: Enter a number'],
    ['Rice,R1,-$5,1', 'Cost “-$5”: This can’t be below 0'],
    ['Rice,R1,0.12345,1', 'Cost “0.12345”: Use at most 4 decimal places'],
    ['Rice,R1,5,2.5', 'Qty “2.5”: Use a whole number'],
    ['Rice,6.1511E+12,5,1', 'A spreadsheet shortened this code'],
    ['Rice,R1,1,500,4', 'More cells than column names'],
    [',R1,5,1', 'A new item needs a name'],
    ['Sea salt, s1 ,5,1', 'The same item as row 2'],
    ['TOTAL,,5,1', 'This looks like a total'],
  ])('rejects %j with the reason %j', (row, expectedError) => {
    expect(
      planCsvImport(`Name,SKU,Cost,Qty\nSalt,S1,2,3\n${row}`).rejected,
    ).toMatchObject([
      { rowNumber: 3, error: expect.stringContaining(expectedError) },
    ]);
  });

  test('rejects a row without a SKU whose name belongs to several items', async () => {
    const { listItems } = await seedInventory([
      { name: 'Rice' },
      { name: 'rice' },
    ]);

    expect(
      planCsvImport('Name,Cost\nRice,5', listItems()).rejected[0].error,
    ).toMatch(/^Several of your items/);
  });
});

describe('existing items', () => {
  test.each([
    ['SKU', 'SKU,Cost\nric-50,9'],
    ['name when the row has no SKU', 'Name,Cost\nRice,9'],
  ])('matches by %s', async (_description, text) => {
    expect(await planUpdate(text)).toMatchObject({
      added: [],
      updated: [{ changedFields: ['unitCost'] }],
    });
  });

  test('keeps a value whose cell is blank', async () => {
    const plan = await planUpdate('SKU,Name,Cost\nRIC-50,Brown rice,');

    expect(listDrafts(plan)).toMatchObject([
      { name: 'Brown rice', unitCost: 1500.5 },
    ]);
  });

  test('keeps the quantity by default', async () => {
    expect(await planUpdate('SKU,Qty\nRIC-50,9')).toMatchObject({
      updated: [],
      unchangedCount: 1,
    });
  });

  test('changes the quantity on request', async () => {
    expect(
      listDrafts(await planUpdate('SKU,Qty\nRIC-50,9', true)),
    ).toMatchObject([{ qty: 9 }]);
  });
});
