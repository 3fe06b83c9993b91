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
// Text that a spreadsheet would alter: a formula, or digits that would lose a leading
// zero or be shown with an exponent. Leading apostrophes match so that escaping is reversible.
const UNSAFE_TEXT_PATTERN = /^'*(?:[=+\-@\t\r]|0\d+$|\d{12,}$)/;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;

/** A string that a spreadsheet would alter gets a leading apostrophe. Pass numbers as numbers. */
export function formatCsv(rows: CsvRow[]): string {
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(rows, { escapeFormulae: UNSAFE_TEXT_PATTERN })
  );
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
  return cell.startsWith("'") && UNSAFE_TEXT_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}
