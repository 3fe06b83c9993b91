import {
  DECIMAL_SEPARATORS,
  parseDecimal,
  parseDecimalWithSeparator,
  type DecimalSeparator,
} from '../../../utils/parseDecimal';
import type { ItemField } from '../inputSchemas';
import type { ItemTable } from './itemTable';

// Only these letters are removed, so that "5k" and "2 doz" are rejected instead of read as 5 and 2.
const CURRENCY_ABBREVIATIONS = [
  'USD|EUR|GBP|NGN|GHS|KES|UGX|TZS|RWF|ETB|ZAR|ZMW|XOF|XAF|INR',
  'PKR|BDT|PHP|EGP|MAD|DZD|TND|SAR|AED|MXN|COP|PEN|ARS|CHF',
  'Rs\\.?|Tk\\.?|[KTU]?Shs?\\.?|S/\\.?|Rp|F ?CFA|CFA|DH|DA|DT|N|R|F',
  'ج\\.م|ر\\.س|د\\.[إجمتكع]|جنيه|ريال|درهم|دينار',
].join('|');
const CURRENCY_PREFIX_PATTERN = new RegExp(
  `^(-?)(?:[a-z]{0,2}\\p{Sc}|${CURRENCY_ABBREVIATIONS})`,
  'iu',
);
const CURRENCY_SUFFIX_PATTERN = new RegExp(
  `(?:(?!¢)\\p{Sc}|/[-=]|${CURRENCY_ABBREVIATIONS})\\.?$`,
  'iu',
);
/** How a spreadsheet's accounting format writes zero. */
const ZERO_DASH_PATTERN = /^\s*[-–—]\s*$/;

export function isNumberField(field: ItemField): boolean {
  return field === 'unitCost' || field === 'qty' || field === 'reorderLevel';
}

/** Returns NaN for a cell that is not a number. `separator` decides only an ambiguous cell. */
export function parseNumberCell(
  cell: string,
  separator: DecimalSeparator,
): number {
  const text = removeCurrency(cell);
  if (ZERO_DASH_PATTERN.test(text)) {
    return 0;
  }
  return (
    parseDecimalWithSeparator(text, separator) ?? parseDecimal(text) ?? NaN
  );
}

/** True for a cell such as 1.500, whose value depends on the decimal separator. */
export function isAmbiguousNumber(cell: string): boolean {
  return listPossibleSeparators(cell).length > 1;
}

/** Returns the decimal separator that the table's own numbers establish, or null when they do not. */
export function detectDecimalSeparator(
  table: ItemTable,
): DecimalSeparator | null {
  const columns = listNumberColumns(table);
  const separators = new Set(
    columns
      .flat()
      .map(listPossibleSeparators)
      .filter(candidates => candidates.length === 1)
      .flat(),
  );
  if (table.delimiter === ',' && columns.some(hasGroupingCommas)) {
    separators.add('.');
  }
  const [separator = null] = separators;
  return separators.size === 1 ? separator : null;
}

export function findAmbiguousNumber(table: ItemTable): string | undefined {
  return listNumberColumns(table).flat().find(isAmbiguousNumber);
}

/** A spreadsheet formats a column uniformly. Were 1,500 a decimal beside 250, it would have saved 1,5 or 250,000. */
function hasGroupingCommas(cells: string[]): boolean {
  return (
    cells.some(cell => /\d,\d\d0\D*$/.test(cell)) &&
    cells.some(cell => /^\D*[1-9]\d{0,2}\D*$/.test(cell))
  );
}

/** Returns none for a cell that has neither a point nor a comma. */
function listPossibleSeparators(cell: string): DecimalSeparator[] {
  const text = removeCurrency(cell);
  const separators = /[.,]/.test(text) ? DECIMAL_SEPARATORS : [];
  return separators.filter(
    separator => parseDecimalWithSeparator(text, separator) !== null,
  );
}

function listNumberColumns({ columns, rows }: ItemTable): string[][] {
  return columns
    .filter(({ field }) => isNumberField(field))
    .map(({ index }) => rows.map(row => row.cells[index] ?? ''));
}

function removeCurrency(cell: string): string {
  return cell
    .replace(/\p{Cf}/gu, '')
    .replace(CURRENCY_PREFIX_PATTERN, '$1')
    .replace(CURRENCY_SUFFIX_PATTERN, '');
}
