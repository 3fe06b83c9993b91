const APOSTROPHES_AND_ACCENTS = /['‘’`]|[\u0300-\u036f]/g;
const WORD = /[a-z0-9]+/g;

/** Lowercases `text`, strips punctuation and returns its Latin-script words. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(APOSTROPHES_AND_ACCENTS, '');
  return plainText.match(WORD) ?? [];
}

/** Expands the contractions that are another word without their apostrophe. */
function expandAmbiguousContractions(text: string): string {
  return text
    .replace(/['‘’`´]ll\b/gi, ' will')
    .replace(/['‘’`´]re\b/gi, ' are')
    .replace(/\b(i|we|she|he)['‘’`´]d\b/gi, '$1 would');
}

/** Replaces informal words ("ur"), then informal pairs of words ("your so"). */
export function expandSpellings(
  words: string[],
  spellings: Map<string, string>,
): string[] {
  const expandedWords: string[] = [];
  for (const word of words.flatMap(
    text => spellings.get(text)?.split(' ') ?? text,
  )) {
    const pairExpansion = spellings.get(
      `${expandedWords[expandedWords.length - 1]} ${word}`,
    );
    if (pairExpansion) {
      expandedWords.splice(-1, 1, ...pairExpansion.split(' '));
    } else {
      expandedWords.push(word);
    }
  }
  return expandedWords;
}

export function normalizeText(
  text: string,
  spellings: Map<string, string>,
): string[] {
  return expandSpellings(
    splitWords(expandAmbiguousContractions(text)),
    spellings,
  );
}
