import {
  decodePunctuation,
  LINE_MARKER,
  PARAGRAPH_MARKER,
  splitHeading,
} from '../content/markup';
import { createBlock, isBlockFull } from './textBlock';
import type { TextBlock, TextRun } from './textBlock';

/** The markers, then the text up to the next marker. */
const SEGMENT_PATTERN = /([#|]*)([^#|]+)/g;
const SENTENCE_END_PATTERN = /[.?!][\]”’)]*$/;

function appendUnmarkedRun(
  blocks: TextBlock[],
  run: TextRun,
  startVerse: number,
): void {
  const block = blocks.at(-1);
  if (!block) {
    blocks.push(createBlock('paragraph', run, true));
  } else if (run.verse === startVerse || block.kind === 'poetryLine') {
    blocks.push(createBlock(block.kind, run, false));
  } else if (
    isBlockFull(block) &&
    SENTENCE_END_PATTERN.test(block.runs.at(-1)?.text ?? '')
  ) {
    blocks.push(createBlock('paragraph', run, true));
  } else {
    block.runs.push(run);
  }
}

/**
 * Groups the markup of `verses` into paragraphs, poetry lines and headings.
 * `startVerse` always starts a block, because a list can scroll only to a row.
 */
export function buildEnglishBlocks(
  verses: string[],
  startVerse: number,
): TextBlock[] {
  const blocks: TextBlock[] = [];
  verses.forEach((markup, index) => {
    const verse = index + 1;
    const { heading, body } = splitHeading(decodePunctuation(markup));
    if (heading) {
      const run = { verse, text: heading, isVerseStart: false };
      blocks.push(createBlock('heading', run, true));
    }
    for (const match of body.matchAll(SEGMENT_PATTERN)) {
      const [, markers = '', text = ''] = match;
      const run = { verse, text, isVerseStart: match.index === 0 };
      if (markers === '') {
        appendUnmarkedRun(blocks, run, startVerse);
      } else {
        const kind = markers.includes(LINE_MARKER) ? 'poetryLine' : 'paragraph';
        blocks.push(createBlock(kind, run, markers.includes(PARAGRAPH_MARKER)));
      }
    }
  });
  return blocks;
}
