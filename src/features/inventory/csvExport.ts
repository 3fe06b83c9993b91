import { formatISO9075 } from 'date-fns/formatISO9075';
import { i18n } from '../../i18n/i18n';
import type { Stores } from '../../storage/stores';
import { getCalendarDate } from '../../utils/calendarDate';
import { compareStrings } from '../../utils/compareStrings';
import { shareCsv, type CsvRow } from '../../utils/csv';
import { formatCostInput } from './costInput';
import { ITEM_FIELDS } from './inputSchemas';
import { readLatestMoves } from './inventoryRepository';
import { loadInventory } from './inventoryStore';
import { listItems, requireItem, type ItemsById } from './itemIndex';
import { getMoveLabel } from './labels';
import type { InventoryItem, StockMove } from './schemas';
import { getSignedQuantity } from './stockRules';

const MOVE_FIELDS = [
  'date',
  'name',
  'sku',
  'kind',
  'change',
  'balance',
  'note',
] as const;

export async function exportItems(stores: Stores): Promise<void> {
  const items = listItems(await loadInventory(stores));
  const date = getCalendarDate(new Date());
  await shareCsv(
    stores.services,
    i18n.t('inventory:export.itemsFile', { date }),
    [
      ITEM_FIELDS.map(field => i18n.t(`inventory:fields.${field}`)),
      ...items.map(createItemRow),
    ],
  );
}

/** Lists every move, oldest first and in the phone's timezone. */
export async function exportMoves(stores: Stores): Promise<void> {
  const inventory = await loadInventory(stores);
  const moves = await readLatestMoves(
    stores.records,
    listItems(inventory),
    Infinity,
  );
  moves.sort(
    (first, second) =>
      compareStrings(first.createdAt, second.createdAt) ||
      first.sequence - second.sequence,
  );
  const date = getCalendarDate(new Date());
  await shareCsv(
    stores.services,
    i18n.t('inventory:export.movesFile', { date }),
    [
      MOVE_FIELDS.map(field => i18n.t(`inventory:fields.${field}`)),
      ...createMoveRows(moves, inventory.itemsById),
    ],
  );
}

function createItemRow(item: InventoryItem): CsvRow {
  const cells = { ...item, unitCost: formatCostInput(item.unitCost, '.') };
  return ITEM_FIELDS.map(field => cells[field]);
}

function createMoveRows(moves: StockMove[], itemsById: ItemsById): CsvRow[] {
  // Translating each row's label would take half of the export's time.
  const labels: Record<string, string> = {};
  return moves.map(move => {
    const { name, sku } = requireItem(itemsById, move.itemId);
    const label = (labels[move.kind + move.status] ??= getMoveLabel(move));
    return [
      formatISO9075(move.createdAt),
      name,
      sku,
      label,
      getSignedQuantity(move),
      move.balance,
      move.note,
    ];
  });
}
