/**
 * Halves the size of the dictionary. A word of the vocabulary is stored as its index,
 * in two ASCII characters, and any other word as itself between spaces.
 */
const FIRST_CHARACTER_CODE = '#'.charCodeAt(0);
/** Stops short of "|" and "~", which the dictionary's lines use. */
const RADIX = 89;
const TOKEN = / \S+ |../g;

export const MAX_VOCABULARY_SIZE = RADIX ** 2;

export function encodeWords(
  text: string,
  indexesByWord: Map<string, number>,
): string {
  return text
    .split(' ')
    .map(word => {
      const index = indexesByWord.get(word);
      return index === undefined
        ? ` ${word} `
        : String.fromCharCode(
            FIRST_CHARACTER_CODE + Math.floor(index / RADIX),
            FIRST_CHARACTER_CODE + (index % RADIX),
          );
    })
    .join('');
}

export function decodeWords(encodedText: string, vocabulary: string[]): string {
  const getDigit = (token: string, index: number) =>
    token.charCodeAt(index) - FIRST_CHARACTER_CODE;
  return (encodedText.match(TOKEN) ?? [])
    .map(token =>
      token.startsWith(' ')
        ? token.trim()
        : vocabulary[getDigit(token, 0) * RADIX + getDigit(token, 1)],
    )
    .join(' ');
}
