/**
 * A chapter is one string with one line per verse. Within a line:
 *
 *   #       starts a paragraph      <text>  is a heading
 *   |       starts a poetry line    [text]  is italic
 *   #|      starts a stanza
 *
 * Hermes stores a string at two bytes per character once it has a non-ASCII
 * character, so English text uses ASCII substitutes for its punctuation.
 */
export const VERSE_SEPARATOR = '\n';
export const PARAGRAPH_MARKER = '#';
export const LINE_MARKER = '|';
export const STANZA_MARKER = PARAGRAPH_MARKER + LINE_MARKER;

export const PUNCTUATION_BY_SUBSTITUTE: Record<string, string> = {
  '{': '“',
  '}': '”',
  '`': '‘',
  "'": '’',
  '~': '—',
  '^': '\u00a0',
};

export function decodePunctuation(markup: string): string {
  return markup.replace(
    /[{}`'~^]/g,
    substitute => PUNCTUATION_BY_SUBSTITUTE[substitute] ?? substitute,
  );
}

/** Separates the heading that precedes a verse, if any, from the verse. */
export function splitHeading(markup: string): {
  heading: string;
  body: string;
} {
  const endIndex = markup.startsWith('<') ? markup.indexOf('>') : -1;
  return {
    heading: endIndex === -1 ? '' : markup.slice(1, endIndex),
    body: markup.slice(endIndex + 1),
  };
}

/** Returns a verse on one line, without its heading and markers. */
export function convertToPlainText(markup: string): string {
  return decodePunctuation(splitHeading(markup).body)
    .replace(/[#|]+/g, ' ')
    .replace(/[[\]]/g, '')
    .trim();
}

/** Returns the parts of `text`. Those at odd indexes are italic. */
export function splitItalics(text: string): string[] {
  return text.split(/[[\]]/);
}
