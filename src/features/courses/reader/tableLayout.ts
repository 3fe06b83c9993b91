/** An upper estimate of Inter's mean advance width, in ems. */
const CHARACTER_WIDTH = 0.6;
/** A cell up to this long stays on one line, and a column of prose is no narrower. */
const WRAP_LENGTH = 10;

interface ColumnWidths {
  /** Fits every word, and every short cell, on one line. */
  minWidth: number;
  /** Fits every cell on one line. */
  maxWidth: number;
}

function findMaxLength(texts: string[]): number {
  return Math.max(0, ...texts.map(text => text.length));
}

/**
 * Estimates each column's widths from the lengths of its texts, because React Native
 * has no table layout. The first of `rows` is the header, which may always wrap.
 */
export function estimateColumnWidths(
  rows: string[][],
  fontSize: number,
): ColumnWidths[] {
  const [headers = [], ...bodyRows] = rows;
  // The added fraction allows for short words of wide letters, such as "Wed".
  const estimateWidth = (length: number) =>
    Math.ceil((length + 0.7) * CHARACTER_WIDTH * fontSize);
  return headers.map((header, columnIndex) => {
    const cells = bodyRows.map(row => row[columnIndex] ?? '');
    const words = [header, ...cells].flatMap(text => text.split(' '));
    const unwrappedLength = Math.min(findMaxLength(cells), WRAP_LENGTH);
    return {
      minWidth: estimateWidth(Math.max(findMaxLength(words), unwrappedLength)),
      maxWidth: estimateWidth(findMaxLength([header, ...cells])),
    };
  });
}
