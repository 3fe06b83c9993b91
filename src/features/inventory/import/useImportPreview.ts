import { useMemo, useState } from 'react';
import { useAppStore } from '../../../storage/StoresContext';
import type { DecimalSeparator } from '../../../utils/parseDecimal';
import { createInventoryStore } from '../inventoryStore';
import { listItems } from '../itemIndex';
import { planImport, type ImportPlan } from './importPlan';
import { parseItemRows } from './itemRows';
import type { ItemTable } from './itemTable';
import { detectDecimalSeparator, findAmbiguousNumber } from './numberCells';

export interface ImportPreview {
  plan: ImportPlan;
  /** A cell whose value the table does not establish, so that the user must choose the separator. */
  ambiguousNumber?: string;
  separator: DecimalSeparator | null;
  setSeparator(separator: DecimalSeparator): void;
  updatesQuantities: boolean;
  setUpdatesQuantities(updatesQuantities: boolean): void;
}

/** The plan follows the stored items, so that after a failed write it holds only the remaining rows. */
export function useImportPreview(table: ItemTable): ImportPreview {
  const itemsById = useAppStore(createInventoryStore, state => state.itemsById);
  const sortedIds = useAppStore(createInventoryStore, state => state.sortedIds);
  const [separator, setSeparator] = useState(() =>
    detectDecimalSeparator(table),
  );
  const [ambiguousNumber] = useState(() =>
    separator === null ? findAmbiguousNumber(table) : undefined,
  );
  const [updatesQuantities, setUpdatesQuantities] = useState(false);
  const rows = useMemo(
    () => parseItemRows(table, separator),
    [table, separator],
  );
  const plan = useMemo(
    () =>
      planImport(rows, listItems({ itemsById, sortedIds }), updatesQuantities),
    [rows, itemsById, sortedIds, updatesQuantities],
  );
  return {
    plan,
    ambiguousNumber,
    separator,
    setSeparator,
    updatesQuantities,
    setUpdatesQuantities,
  };
}
