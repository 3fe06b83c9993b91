import { convertToPlainText, splitHeading } from '../content/markup';

/** Keeps the first match within the lines that a result row shows. */
const MAX_LEADING_WORD_COUNT = 9;

function trimLeadingWords(text: string): string {
  const words = text.split(' ');
  return words.length > MAX_LEADING_WORD_COUNT + 2
    ? `…${words.slice(-MAX_LEADING_WORD_COUNT).join(' ')}`
    : text;
}

/** Returns a verse as plain parts. Those at odd indexes match one of `patterns`. */
export function createSnippet(markup: string, patterns: RegExp[]): string[] {
  const matchPattern = new RegExp(
    `(${patterns.map(({ source }) => source).join('|')})`,
    'i',
  );
  const { heading, body } = splitHeading(markup);
  const text = convertToPlainText(
    matchPattern.test(heading) ? heading + body : body,
  );
  const [leadingText = '', ...parts] = text.split(matchPattern);
  return [trimLeadingWords(leadingText), ...parts];
}
