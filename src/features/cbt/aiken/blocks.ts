import { startsParagraph, type Line, type OptionText } from './lines';

/** The lines of one question, before validation. */
export interface Block {
  firstLine: Line;
  promptLines: Line[];
  options: (OptionText & { line: Line })[];
  answer?: { text: string; line: Line };
  explanation?: { text: string };
}

interface Grouping {
  blocks: Block[];
  /** The first line of each paragraph that belongs to no question, such as a heading. */
  unusedLines: Line[];
}

/** Plain text is buffered until a later line shows whether it is a prompt, a wrapped line or neither. */
export function groupLines(lines: Line[]): Grouping {
  const grouping: Grouping = { blocks: [], unusedLines: [] };
  let buffer: Line[] = [];
  lines.forEach((line, index) => {
    // "A. Lincoln was born in" is a prompt when the real option A follows it.
    const isPrompt =
      buffer.length === 0 && lines[index + 1]?.option?.letterIndex === 0;
    const block = grouping.blocks.at(-1);
    if (line.option?.letterIndex === 0 && !isPrompt) {
      const promptLines = buffer.splice(findPromptStart(buffer));
      flushBuffer(grouping, buffer);
      grouping.blocks.push({
        firstLine: promptLines[0] ?? line,
        promptLines,
        options: [{ ...line.option, line }],
      });
      buffer = [];
    } else if (
      block &&
      canExtendBlock(block, line) &&
      !buffer.some(startsParagraph)
    ) {
      extendBlock(grouping, block, buffer, line);
      buffer = [];
    } else {
      buffer.push(line);
    }
  });
  flushBuffer(grouping, buffer);
  return grouping;
}

function canExtendBlock(block: Block, line: Line): boolean {
  if (line.explanation !== undefined) {
    return !block.explanation;
  }
  return (
    !block.answer && (line.option !== undefined || line.answer !== undefined)
  );
}

function extendBlock(
  grouping: Grouping,
  block: Block,
  buffer: Line[],
  line: Line,
): void {
  const wrappedPart = block.explanation ?? block.options.at(-1);
  if (wrappedPart && !block.answer) {
    appendLines(wrappedPart, buffer);
  } else {
    flushBuffer(grouping, buffer);
  }
  if (line.option) {
    block.options.push({ ...line.option, line });
  } else if (line.answer !== undefined) {
    block.answer = { text: line.answer, line };
  } else if (line.explanation !== undefined) {
    block.explanation = { text: line.explanation };
  }
}

/** Gives the last block's explanation its wrapped lines, and reports the rest of `buffer` as unused. */
function flushBuffer({ blocks, unusedLines }: Grouping, buffer: Line[]): void {
  const explanation = blocks.at(-1)?.explanation;
  let remainingLines = buffer;
  if (explanation) {
    const paragraphIndex = buffer.findIndex(startsParagraph);
    const wrappedCount = paragraphIndex === -1 ? buffer.length : paragraphIndex;
    appendLines(explanation, buffer.slice(0, wrappedCount));
    remainingLines = buffer.slice(wrappedCount);
  }
  remainingLines.forEach((line, index) => {
    if (index === 0 || startsParagraph(line)) {
      unusedLines.push(line);
    }
  });
}

function appendLines(part: { text: string }, lines: Line[]): void {
  part.text = [part, ...lines]
    .map(({ text }) => text)
    .join(' ')
    .trim();
}

/** The prompt starts at the last question number in `buffer` or, without one, at the last paragraph. */
function findPromptStart(buffer: Line[]): number {
  // Statements numbered from 1 inside a prompt are not question numbers.
  const listIndex = buffer.findIndex(
    (line, index) =>
      index > 0 &&
      line.numbered?.number === 1 &&
      buffer[index + 1]?.numbered?.number === 2,
  );
  const lines = listIndex === -1 ? buffer : buffer.slice(0, listIndex);
  const numberIndex = lines
    .map(line => line.numbered !== undefined)
    .lastIndexOf(true);
  const paragraphIndex = lines
    .map(line => line.isAfterBlankLine)
    .lastIndexOf(true);
  // An answer line ends an earlier question that has no options.
  const answerIndex = buffer
    .map(line => line.answer !== undefined)
    .lastIndexOf(true);
  return Math.max(
    numberIndex === -1 ? paragraphIndex : numberIndex,
    answerIndex + 1,
  );
}
