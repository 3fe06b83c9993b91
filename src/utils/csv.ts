import Papa from 'papaparse';
import type { Services } from '../services/types';
import { createFileName } from './fileName';
import { shareTextFile } from './textFiles';

export type CsvRow = (string | number)[];

// Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** A string that a spreadsheet would run as a formula stays text. Pass numbers as numbers. */
export function formatCsv(rows: CsvRow[]): string {
  return (
    BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })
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
