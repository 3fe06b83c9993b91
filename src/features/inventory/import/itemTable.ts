import { i18n } from '../../../i18n/i18n';
import { parseCsvTable, type CsvTable } from '../../../utils/csv';
import { UserFacingError } from '../../../utils/UserFacingError';
import { ITEM_FIELDS, type ItemField } from '../inputSchemas';
import { matchColumnName } from './columnNames';

const MAX_ROW_COUNT = 20_000;

export interface ItemColumn {
  field: ItemField;
  index: number;
  /** The header as it is written in the file. */
  name: string;
}

export interface ItemTable extends CsvTable {
  columns: ItemColumn[];
}

/** Throws a `UserFacingError` when the text as a whole cannot be imported. */
export function parseItemTable(text: string): ItemTable {
  const table = parseCsvTable(text, {
    scoreHeader,
    maxRowCount: MAX_ROW_COUNT + 1,
  });
  if (table === null) {
    throw new UserFacingError(i18n.t('inventory:import.errors.noHeader'));
  }
  const { header, rows } = table;
  const malformedRow = [header, ...rows].find(row => row.hasInvalidQuotes);
  if (malformedRow) {
    throw new UserFacingError(
      i18n.t('inventory:import.errors.invalidQuotes', {
        rowNumber: malformedRow.rowNumber,
      }),
    );
  }
  if (rows.length === 0) {
    throw new UserFacingError(i18n.t('inventory:import.errors.noRows'));
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new UserFacingError(
      i18n.t('inventory:import.errors.tooManyRows', { limit: MAX_ROW_COUNT }),
    );
  }
  return {
    ...table,
    rows: rows.filter(row => isDataRow(row.cells, header.cells)),
    columns: ITEM_FIELDS.flatMap(
      field => findColumn(header.cells, field) ?? [],
    ),
  };
}

/** False for a repeated header, and for a row of only punctuation, such as a line of dashes. */
function isDataRow(cells: string[], headerCells: string[]): boolean {
  const text = cells.join();
  return text !== headerCells.join() && /[\p{L}\p{N}]/u.test(text);
}

function scoreHeader(cells: string[]): number {
  const fields = new Set(
    cells.flatMap(cell => matchColumnName(cell)?.field ?? []),
  );
  return fields.has('name') || fields.has('sku') ? fields.size : 0;
}

function findColumn(
  headerCells: string[],
  field: ItemField,
): ItemColumn | null {
  const candidates = headerCells.flatMap((name, index) => {
    const match = matchColumnName(name);
    return match?.field === field ? { name, index, tier: match.tier } : [];
  });
  const bestTier = Math.min(...candidates.map(({ tier }) => tier));
  const [first, second] = candidates.filter(({ tier }) => tier === bestTier);
  if (first && second) {
    throw new UserFacingError(
      i18n.t('inventory:import.errors.ambiguousColumns', {
        first: first.name,
        second: second.name,
      }),
    );
  }
  return first ? { field, index: first.index, name: first.name } : null;
}
