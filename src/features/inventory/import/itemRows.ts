import { describeIssue } from '../../../i18n/formResolver';
import { i18n } from '../../../i18n/i18n';
import type { ParsedCsvRow } from '../../../utils/csv';
import type { DecimalSeparator } from '../../../utils/parseDecimal';
import { itemInputSchema, type ItemInput } from '../inputSchemas';
import type { ItemColumn, ItemTable } from './itemTable';
import {
  isAmbiguousNumber,
  isNumberField,
  parseNumberCell,
} from './numberCells';

const MAX_QUOTED_LENGTH = 30;
/** A cell can hold line breaks, and an item's fields have one line. */
const CONTROL_CHARACTER_PATTERN = /\p{Cc}+/gu;

export interface ParsedItemRow {
  rowNumber: number;
  /** Has no property for a cell that is blank or invalid. */
  values: Partial<ItemInput>;
  /** Translated. The row is rejected when it has one. */
  error?: string;
}

/** With a null `separator`, each row that has an ambiguous number gets an error. */
export function parseItemRows(
  table: ItemTable,
  separator: DecimalSeparator | null,
): ParsedItemRow[] {
  return table.rows.map(row => parseItemRow(row, table, separator));
}

function parseItemRow(
  { rowNumber, cells }: ParsedCsvRow,
  { header, columns }: ItemTable,
  separator: DecimalSeparator | null,
): ParsedItemRow {
  const row: ParsedItemRow = { rowNumber, values: {} };
  if (cells.slice(header.cells.length).some(cell => cell !== '')) {
    row.error = i18n.t('inventory:import.errors.extraCells');
  }
  for (const column of columns) {
    const cell = cells[column.index];
    if (!cell) {
      continue;
    }
    const { value, error } = parseCell(cell, column, separator);
    if (error === undefined) {
      Object.assign(row.values, { [column.field]: value });
    } else {
      row.error ??= describeCellError(cell, column, error);
    }
  }
  return row;
}

function parseCell(
  cell: string,
  { field }: ItemColumn,
  separator: DecimalSeparator | null,
): { value?: string | number; error?: string } {
  const isNumber = isNumberField(field);
  if (isNumber && separator === null && isAmbiguousNumber(cell)) {
    return { error: i18n.t('inventory:import.errors.ambiguousNumber') };
  }
  const input = isNumber
    ? parseNumberCell(cell, separator ?? '.')
    : cell.replace(CONTROL_CHARACTER_PATTERN, ' ');
  const result = itemInputSchema.shape[field].safeParse(input, {
    error: describeIssue,
  });
  return { value: result.data, error: result.error?.issues[0]?.message };
}

function describeCellError(
  cell: string,
  { name }: ItemColumn,
  error: string,
): string {
  const value =
    cell.length > MAX_QUOTED_LENGTH
      ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…`
      : cell;
  return i18n.t('inventory:import.errors.cell', { column: name, value, error });
}
