import { inventoryFeature } from '../../../src/features/inventory/feature';
import { readLatestMoves } from '../../../src/features/inventory/inventoryRepository';
import {
  formatMoney,
  unscaleAmount,
} from '../../../src/features/inventory/money';
import { listChartDays } from '../../../src/features/inventory/movement';
import { addRestockTodos } from '../../../src/features/inventory/restockTodos';
import { moveCollection } from '../../../src/features/inventory/schemas';
import { getCalendarDate } from '../../../src/utils/calendarDate';
import { buildItemDraft, seedInventory } from '../../../test/inventory';
import { readRecords } from '../../../test/records';

function getChartDays({ getState }) {
  return listChartDays(
    getState().summary.movementByDate,
    getCalendarDate(new Date()),
  );
}

describe('moves', () => {
  test('records opening stock as a move', async () => {
    const { services } = await seedInventory([{ qty: 7 }]);

    expect(await readRecords(services, moveCollection)).toMatchObject([
      { kind: 'in', qty: 7, balance: 7 },
    ]);
  });

  test.each([
    ['out', 4, 'Only 3 in stock'],
    ['out', 0, 'Enter 1 or more'],
    ['in', -2, 'Enter 1 or more'],
    ['in', 1.5, 'Use a whole number'],
    ['in', NaN, 'Use a whole number'],
    ['in', 1e9, 'An item can have at most 1,000,000,000 in stock'],
  ])('refuses a stock-%s of %d', async (kind, qty, expectedMessage) => {
    const { recordMove, itemId } = await seedInventory([{ qty: 3 }]);

    await expect(recordMove(itemId, kind, qty)).rejects.toThrow(
      expectedMessage,
    );
  });

  test('refuses the second of two simultaneous stock-outs that exceed the quantity', async () => {
    const { recordMove, itemId } = await seedInventory([{ qty: 3 }]);

    const results = await Promise.allSettled([
      recordMove(itemId, 'out', 2),
      recordMove(itemId, 'out', 2),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test.each([
    [8, { qty: 5, direction: 'increase' }],
    [0, { qty: 3, direction: 'decrease' }],
  ])(
    'records a count of %d against 3 as the adjustment %j',
    async (countedQty, expected) => {
      const { recordCount, itemId } = await seedInventory([{ qty: 3 }]);

      expect(await recordCount(itemId, countedQty)).toMatchObject({
        kind: 'adjust',
        ...expected,
      });
    },
  );

  test('records no move for a count that matches', async () => {
    const { recordCount, itemId } = await seedInventory([{ qty: 3 }]);

    expect(await recordCount(itemId, 3)).toBeNull();
  });

  test('reads only the requested number of moves, newest first', async () => {
    const { recordMove, itemId, stores, listItems } = await seedInventory([
      { qty: 3 },
    ]);
    await recordMove(itemId, 'in', 10);
    await recordMove(itemId, 'out', 1);

    const moves = await readLatestMoves(stores.records, listItems(), 2);

    expect(moves.map(move => move.balance)).toEqual([12, 13]);
  });
});

describe('undo', () => {
  test('appends the reverse move', async () => {
    const { recordMove, undoMove, itemId, services } = await seedInventory([
      { qty: 3 },
    ]);

    await undoMove(await recordMove(itemId, 'out', 2));

    expect(await readRecords(services, moveCollection)).toMatchObject([
      { kind: 'in', qty: 3 },
      { kind: 'out', qty: 2, status: 'undone' },
      { kind: 'in', qty: 2, status: 'reversal' },
    ]);
  });

  test('refuses to undo a move twice', async () => {
    const { recordMove, undoMove, itemId } = await seedInventory([{}]);
    const move = await recordMove(itemId, 'out', 2);
    await undoMove(move);

    await expect(undoMove(move)).rejects.toThrow(
      'This move can no longer be undone',
    );
  });

  test('refuses to undo a stock-in that has since been sold', async () => {
    const { recordMove, undoMove, itemId } = await seedInventory([{ qty: 0 }]);
    const move = await recordMove(itemId, 'in', 5);
    await recordMove(itemId, 'out', 4);

    await expect(undoMove(move)).rejects.toThrow('Only 1 in stock');
  });
});

describe('chart', () => {
  test('omits opening stock, counts, an undone move and its reversal', async () => {
    const inventory = await seedInventory([{ qty: 20 }]);
    const { recordMove, recordCount, undoMove, itemId } = inventory;
    await recordMove(itemId, 'out', 2);
    await undoMove(await recordMove(itemId, 'out', 5));
    await recordCount(itemId, 9);

    expect(getChartDays(inventory).at(-1)).toMatchObject({ in: 0, out: 2 });
  });

  test('removes a move from its own day when it is undone later', async () => {
    jest.useFakeTimers({ now: new Date(2027, 6, 10, 12) });
    const inventory = await seedInventory([{ qty: 20 }]);
    const move = await inventory.recordMove(inventory.itemId, 'out', 5);
    jest.setSystemTime(new Date(2027, 6, 11, 12));
    await inventory.recordMove(inventory.itemId, 'out', 7);

    await inventory.undoMove(move);

    expect(getChartDays(inventory).slice(-2)).toEqual([
      { date: '2027-07-10', in: 0, out: 0 },
      { date: '2027-07-11', in: 0, out: 7 },
    ]);
  });
});

describe('items', () => {
  test('refuses a SKU that differs from another only in case and outer spaces', async () => {
    const { saveItems } = await seedInventory([{ sku: 'RIC-50' }]);

    await expect(
      saveItems([buildItemDraft({ name: 'Beans', sku: ' ric-50 ' })]),
    ).rejects.toThrow('“Rice” already has this SKU');
  });

  test('generates an unused SKU for each blank one', async () => {
    const { listItems } = await seedInventory([
      { name: 'Rice A' },
      { name: 'Rice B', sku: 'ric-001' },
      { name: 'Rice C' },
      { name: 'أرز' },
    ]);

    expect(listItems().map(item => item.sku)).toEqual([
      'RIC-002',
      'ric-001',
      'RIC-003',
      'SKU-001',
    ]);
  });

  test('sorts names without case or accents, and numbers by value', async () => {
    const names = ['Rice 10 kg', 'Éponge', 'rice 5 kg', 'Farine'];

    const { listItems } = await seedInventory(names.map(name => ({ name })));

    expect(listItems().map(item => item.name)).toEqual([
      'Éponge',
      'Farine',
      'rice 5 kg',
      'Rice 10 kg',
    ]);
  });

  test('deletes the moves of a deleted item and no others', async () => {
    const { deleteItem, itemId, services } = await seedInventory([
      { name: 'Beans', qty: 1 },
      { name: 'Rice', qty: 2 },
    ]);

    await deleteItem(itemId);

    expect(await readRecords(services, moveCollection)).toMatchObject([
      { qty: 2 },
    ]);
  });

  test('deletes the moves that an interrupted deletion left', async () => {
    const { deleteItem, listItems, services } = await seedInventory([{}, {}]);
    services.storage.failNthWrite(2);
    await deleteItem(listItems()[0].id);

    await deleteItem(listItems()[0].id);

    expect(await readRecords(services, moveCollection)).toEqual([]);
  });

  test('finds an item by SKU in search', async () => {
    const { stores } = await seedInventory([
      { name: 'Beans', sku: 'B-17' },
      { name: 'Rice' },
    ]);

    const [group] = await inventoryFeature.findSearchResults('b-17', stores);

    expect(group.results).toMatchObject([
      { title: 'Beans', subtitle: 'B-17 · 3 in stock' },
    ]);
  });
});

describe('low stock', () => {
  test.each([
    [4, 1],
    [5, 1],
    [6, 0],
  ])(
    'counts a quantity of %d at reorder level 5 as %d low-stock items',
    async (qty, expected) => {
      const { getState } = await seedInventory([{ qty, reorderLevel: 5 }]);

      expect(getState().summary.lowStockCount).toBe(expected);
    },
  );

  test('adds no second restock to-do while the first is open', async () => {
    const { stores } = await seedInventory([{ qty: 1, reorderLevel: 5 }]);
    await addRestockTodos(stores);

    expect(await addRestockTodos(stores)).toMatchObject({ addedCount: 0 });
  });
});

describe('money', () => {
  test.each([
    [[{ qty: 3, unitCost: 0.1 }], 0.3],
    [
      [
        { qty: 1, unitCost: 0.1 },
        { qty: 1, unitCost: 0.2 },
      ],
      0.3,
    ],
    [[{ qty: 1000, unitCost: 1.005 }], 1005],
  ])('values %j at exactly %d', async (items, expected) => {
    const { getState } = await seedInventory(items);

    expect(unscaleAmount(getState().summary.totalValue)).toBe(expected);
  });

  test.each([
    [0.3, 'USD', '$0.30'],
    [0.0125, 'USD', '$0.0125'],
    [1284500, 'NGN', '₦1,284,500'],
    [1.5, 'KWD', 'KWD\u00a01.500'],
  ])('formats %d %s as %s', (amount, currencyCode, expected) => {
    expect(formatMoney(amount, currencyCode)).toBe(expected);
  });
});
