import fc from 'fast-check';
import { moveCollection } from '../../../src/features/inventory/schemas';
import { StorageWriteError } from '../../../src/storage/errors';
import { UserFacingError } from '../../../src/utils/UserFacingError';
import {
  buildItemDraft,
  openInventory,
  seedInventory,
} from '../../../test/inventory';
import { readRecords } from '../../../test/records';

const OPERATIONS = {
  stockIn: (inventory, itemId, value) =>
    inventory.recordMove(itemId, 'in', value),
  stockOut: (inventory, itemId, value) =>
    inventory.recordMove(itemId, 'out', value),
  count: (inventory, itemId, value) => inventory.recordCount(itemId, value),
  undo: (inventory, itemId, value) =>
    inventory.undoMove({ itemId, sequence: value }),
  add: (inventory, _itemId, value) =>
    inventory.saveItems([buildItemDraft({ qty: value })]),
  edit: (inventory, id) =>
    inventory.saveItems([buildItemDraft({ id, qty: undefined })]),
  importQuantity: (inventory, id, value) =>
    inventory.saveItems([buildItemDraft({ id, qty: value })]),
};

const stepArbitrary = fc.record({
  simultaneousOperations: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(OPERATIONS)),
      itemIndex: fc.nat(1),
      value: fc.constantFrom(-1, 0, 0.5, 1, 2, 3, 4, 5, 20),
    }),
    { maxLength: 4 },
  ),
  failingWriteOrdinal: fc.option(fc.integer({ min: 1, max: 3 }), { freq: 2 }),
  restartsApp: fc.boolean(),
});

function ignoreExpectedError(error) {
  if (!(
    error instanceof UserFacingError || error instanceof StorageWriteError
  )) {
    throw error;
  }
}

async function runStep(
  inventory,
  { simultaneousOperations, failingWriteOrdinal, restartsApp },
) {
  if (failingWriteOrdinal !== null) {
    inventory.services.storage.failNthWrite(failingWriteOrdinal);
  }
  const { sortedIds } = inventory.getState();
  await Promise.all(
    simultaneousOperations.map(({ name, itemIndex, value }) =>
      OPERATIONS[name](inventory, sortedIds[itemIndex], value).catch(
        ignoreExpectedError,
      ),
    ),
  );
  return restartsApp ? openInventory(inventory.services) : inventory;
}

function sumMoves(moves) {
  const signs = { in: 1, out: -1, increase: 1, decrease: -1 };
  return moves.reduce(
    (sum, move) => sum + signs[move.direction ?? move.kind] * move.qty,
    0,
  );
}

test('keeps each quantity non-negative and equal to the sum of its stored moves', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
    async steps => {
      let inventory = await seedInventory([{ qty: 5 }, { qty: 0 }]);
      for (const step of steps) {
        inventory = await runStep(inventory, step);

        const moves = await readRecords(inventory.services, moveCollection);
        for (const { id, qty } of inventory.listItems()) {
          expect(qty).toBe(sumMoves(moves.filter(move => move.itemId === id)));
          expect(qty).toBeGreaterThanOrEqual(0);
        }
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 200 });
});
