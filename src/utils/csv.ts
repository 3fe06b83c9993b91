import Papa from 'papaparse';
import type { Services } from '../services/types';
import { createFileName } from './fileName';
import { shareTextFile } from './textFiles';

export type CsvRow = (string | number)[];

export interface ParsedCsvRow {
  /** One-based and counting empty rows, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
  /** An unbalanced quotation mark, which can merge the following rows into one cell. */
  hasInvalidQuotes: boolean;
}

export interface CsvTable {
  delimiter: string;
  header: ParsedCsvRow;
  /** The non-empty rows beneath the header. */
  rows: ParsedCsvRow[];
}

interface CsvTableOptions {
  /** Returns how well `cells` fit as the header row, or 0 when they cannot be it. */
  scoreHeader(cells: string[]): number;
  /** Parsing stops after this many rows beneath the header. */
  maxRowCount: number;
}

// Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Leading apostrophes match so that escaping is reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
// A phone number or code, from which a spreadsheet would drop the plus sign, leading zeros or last digits.
const NUMERIC_CODE_PATTERN = /^(?:\+\d[\d ()-]{6,}|0\d+|\d{12,})$/;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;

/** Strings stay text in a spreadsheet, so pass numbers as numbers. */
export function formatCsv(rows: CsvRow[]): string {
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(
      rows.map(row => row.map(escapeCell)),
      { quotes: cell => typeof cell === 'string' && /^['\t]/.test(cell) },
    )
  );
}

/** A spreadsheet shows the apostrophe of a CSV cell. A tab is invisible, and readers trim it. */
function escapeCell(cell: string | number): string | number {
  if (typeof cell !== 'string') {
    return cell;
  }
  if (NUMERIC_CODE_PATTERN.test(cell)) {
    return `\t${cell}`;
  }
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

export function shareCsv(
  services: Pick<Services, 'files' | 'sharing'>,
  title: string,
  rows: CsvRow[],
): Promise<void> {
  return shareTextFile(services, {
    fileName: createFileName(title, 'csv'),
    text: formatCsv(rows),
    mimeType: 'text/csv',
  });
}

/**
 * Returns the table under the best-scoring header, or null when there is none. The header
 * also selects the delimiter, because title rows and decimal commas mislead Papa's detection.
 */
export function parseCsvTable(
  text: string,
  { scoreHeader, maxRowCount }: CsvTableOptions,
): CsvTable | null {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRows(normalizedText, delimiter, HEADER_SEARCH_ROW_COUNT).map(
      (header, index) => ({
        delimiter,
        header,
        firstRowIndex: index + 1,
        score: scoreHeader(header.cells),
      }),
    ),
  );
  const bestScore = Math.max(1, ...candidates.map(({ score }) => score));
  const bestCandidate = candidates.find(({ score }) => score === bestScore);
  if (bestCandidate === undefined) {
    return null;
  }
  const { delimiter, header, firstRowIndex } = bestCandidate;
  const rows = parseRows(
    normalizedText,
    delimiter,
    firstRowIndex + maxRowCount,
  );
  return { delimiter, header, rows: rows.slice(firstRowIndex) };
}

/** Returns the first `maxRowCount` non-empty rows. */
function parseRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): ParsedCsvRow[] {
  const rows: ParsedCsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map(cell => unescapeCell(cell.trim()));
      if (cells.some(cell => cell !== '')) {
        rows.push({ rowNumber, cells, hasInvalidQuotes: errors.length > 0 });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

function unescapeCell(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}
