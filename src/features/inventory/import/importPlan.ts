import { i18n } from '../../../i18n/i18n';
import { ITEM_FIELDS, type ItemField, type ItemInput } from '../inputSchemas';
import type { ItemDraft } from '../itemDrafts';
import type { InventoryItem } from '../schemas';
import { normalizeSku } from '../sku';
import type { ParsedItemRow } from './itemRows';

const BLANK_ITEM: ItemInput = {
  name: '',
  sku: '',
  unit: '',
  unitCost: 0,
  qty: 0,
  reorderLevel: 0,
};
const TOTAL_LABEL_PATTERN =
  /^(?:(?:grand |sub-?)?totals?|total g[ée]n[ée]ral|المجموع|الإجمالي) ?:?$/i;

interface AddedRow {
  outcome: 'added';
  rowNumber: number;
  draft: ItemInput;
}

interface UpdatedRow {
  outcome: 'updated';
  rowNumber: number;
  draft: ItemDraft;
  item: InventoryItem;
  changedFields: ItemField[];
}

interface RejectedRow extends Required<ParsedItemRow> {
  outcome: 'rejected';
}

export type PlannedRow = AddedRow | UpdatedRow | RejectedRow;

export interface ImportPlan {
  added: AddedRow[];
  updated: UpdatedRow[];
  rejected: RejectedRow[];
  unchangedCount: number;
  /** Whether any row's quantity differs from that of its existing item. */
  hasQuantityDifferences: boolean;
}

/** Decides what each row would do, and stores nothing. A blank cell keeps an existing item's value. */
export function planImport(
  rows: ParsedItemRow[],
  items: InventoryItem[],
  updatesQuantities: boolean,
): ImportPlan {
  const plan: ImportPlan = {
    added: [],
    updated: [],
    rejected: [],
    unchangedCount: 0,
    hasQuantityDifferences: false,
  };
  const matchRow = createRowMatcher(items);
  for (const row of rows) {
    const { rowNumber, values } = row;
    const { item, error } = matchRow(row);
    if (error !== undefined) {
      plan.rejected.push({ outcome: 'rejected', rowNumber, values, error });
    } else if (item === undefined) {
      plan.added.push({
        outcome: 'added',
        rowNumber,
        draft: { ...BLANK_ITEM, ...values },
      });
    } else {
      const update = planUpdate(row, item, updatesQuantities);
      plan.hasQuantityDifferences ||= (values.qty ?? item.qty) !== item.qty;
      if (update.changedFields.length > 0) {
        plan.updated.push(update);
      } else {
        plan.unchangedCount += 1;
      }
    }
  }
  return plan;
}

export function listDrafts({ added, updated }: ImportPlan): ItemDraft[] {
  return [...added, ...updated].map(row => row.draft);
}

function planUpdate(
  { rowNumber, values }: ParsedItemRow,
  item: InventoryItem,
  updatesQuantities: boolean,
): UpdatedRow {
  const draft: ItemDraft = {
    id: item.id,
    sku: item.sku,
    name: values.name ?? item.name,
    unit: values.unit ?? item.unit,
    unitCost: values.unitCost ?? item.unitCost,
    reorderLevel: values.reorderLevel ?? item.reorderLevel,
    qty: updatesQuantities ? values.qty : undefined,
  };
  const changedFields = ITEM_FIELDS.filter(
    field => draft[field] !== undefined && draft[field] !== item[field],
  );
  return { outcome: 'updated', rowNumber, draft, item, changedFields };
}

/** Returns a function that finds a row's existing item, or the reason to reject the row. Call it in row order. */
function createRowMatcher(
  items: InventoryItem[],
): (row: ParsedItemRow) => { item?: InventoryItem; error?: string } {
  const itemsByKey = new Map<string, InventoryItem>();
  const ambiguousKeys = new Set<string>();
  for (const item of items) {
    const nameKey = getMatchKey({ name: item.name });
    if (itemsByKey.has(nameKey)) {
      ambiguousKeys.add(nameKey);
    }
    itemsByKey.set(nameKey, item).set(getMatchKey(item), item);
  }
  const rowNumbersByKey = new Map<string, number>();

  return ({ rowNumber, values, error: cellError }) => {
    const key = getMatchKey(values);
    const item = itemsByKey.get(key);
    const error = cellError ?? (item ? undefined : findNewItemError(values));
    if (error !== undefined) {
      return { error };
    }
    if (ambiguousKeys.has(key)) {
      return { error: i18n.t('inventory:import.errors.ambiguousName') };
    }
    const earlierRowNumber = rowNumbersByKey.get(item?.id ?? key);
    if (earlierRowNumber !== undefined) {
      return {
        error: i18n.t('inventory:import.errors.duplicateRow', {
          rowNumber: earlierRowNumber,
        }),
      };
    }
    rowNumbersByKey.set(item?.id ?? key, rowNumber);
    return { item };
  };
}

/** A row is matched by SKU. Without one it is matched by name, so that importing a file twice adds nothing. */
function getMatchKey({ sku, name = '' }: Partial<ItemInput>): string {
  return sku
    ? `sku:${normalizeSku(sku)}`
    : `name:${name.normalize().toLowerCase()}`;
}

function findNewItemError({
  name,
  sku,
}: Partial<ItemInput>): string | undefined {
  if (name === undefined) {
    return i18n.t('inventory:import.errors.noName');
  }
  return sku === undefined && TOTAL_LABEL_PATTERN.test(name)
    ? i18n.t('inventory:import.errors.totalRow')
    : undefined;
}
