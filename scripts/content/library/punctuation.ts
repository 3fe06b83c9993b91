import { PUNCTUATION_BY_SUBSTITUTE } from '../../../src/features/library/content/markup';

/** Converts typewriter quotes and dashes to typographic ones. */
export function convertPunctuation(text: string): string {
  return text
    .replace(/-{2,}/g, '—')
    .replace(/(?<=^|[\s(|—])["']+(?=[\w[(]|—\w)/g, quotes =>
      quotes.replaceAll('"', '“').replaceAll("'", '‘'),
    )
    .replaceAll('"', '”')
    .replaceAll("'", '’');
}

/** Throws when `text` has a non-ASCII character without a substitute, which search could not match. */
export function encodePunctuation(text: string): string {
  const encodedText = Object.entries(PUNCTUATION_BY_SUBSTITUTE).reduce(
    (result, [substitute, character]) =>
      result.replaceAll(character, substitute),
    text,
  );
  const index = encodedText.search(/[^\n -~]/);
  if (index !== -1) {
    throw new Error(
      `text has a non-ASCII character at "${text.slice(index, index + 40)}"`,
    );
  }
  return encodedText;
}
