/** The part of one verse that lies in one block. */
export interface TextRun {
  verse: number;
  /** May contain italic markers. */
  text: string;
  isVerseStart: boolean;
}

/** One row of the reader's list. */
export interface TextBlock {
  kind: 'heading' | 'paragraph' | 'poetryLine' | 'arabic' | 'translation';
  /** The verse of the first run. */
  verse: number;
  /** True at the start of a paragraph or stanza. */
  hasSpaceAbove: boolean;
  runs: TextRun[];
}

/** A block that has reached this many characters ends at the next suitable verse, which bounds the cost of a row. */
const BLOCK_LENGTH_THRESHOLD = 700;

export function isBlockFull({ runs }: TextBlock): boolean {
  const length = runs.reduce((total, run) => total + run.text.length, 0);
  return length >= BLOCK_LENGTH_THRESHOLD;
}

export function createBlock(
  kind: TextBlock['kind'],
  run: TextRun,
  hasSpaceAbove: boolean,
): TextBlock {
  return { kind, verse: run.verse, hasSpaceAbove, runs: [run] };
}
