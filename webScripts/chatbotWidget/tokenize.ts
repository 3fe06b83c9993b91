import {
  CLOSINGS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  GREETINGS,
  SYNONYM_GROUPS,
} from './vocabulary';

/** The weight of each distinct token of a text. */
export type TokenWeights = Map<string, number>;

export const CONTENT_WEIGHT = 1;
const GENERIC_WEIGHT = 0.45;
/** Enough to separate questions that differ only in function words or in the choice of synonym. */
const MINOR_WEIGHT = 0.02;
/** Thai, kana and Han are written without spaces, so each character is one word. */
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;
/** Wi-Fi and e-mail are also written as one word. */
const HYPHENATED_PREFIX = /\b(wi|e)-(?=fi|mail)/g;

const functionWords = new Set([...FUNCTION_WORDS, ...GREETINGS, ...CLOSINGS]);
const synonymTokens = new Map<string, string>();
SYNONYM_GROUPS.forEach((words, groupIndex) =>
  words.forEach(word => synonymTokens.set(stemWord(word), `#${groupIndex}`)),
);

const genericTokens = new Set(GENERIC_WORDS.map(stemWord).map(getToken));

/** Returns the token that `stem` shares with its synonyms, or else `stem`. */
export function getToken(stem: string): string {
  return synonymTokens.get(stem) ?? stem;
}

export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(UNSPACED_CHARACTER, ' $& ')
    .toLowerCase()
    .replace(HYPHENATED_PREFIX, '$1');
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Removes the Arabic article and the common English endings. */
function stemWord(word: string): string {
  return word
    .replace(/^ال(.{3,})/, '$1')
    .replace(/(..)ies$/, '$1y')
    .replace(/(..[^s])s$/, '$1')
    .replace(/(...)(ing|ed|e)$/, '$1');
}

export function tokenizeText(text: string): TokenWeights {
  const weights: TokenWeights = new Map();
  for (const word of splitWords(text)) {
    if (functionWords.has(word)) {
      weights.set(word, MINOR_WEIGHT);
    } else {
      const stem = stemWord(word);
      const token = getToken(stem);
      weights.set(stem, MINOR_WEIGHT);
      weights.set(
        token,
        genericTokens.has(token) ? GENERIC_WEIGHT : CONTENT_WEIGHT,
      );
    }
  }
  return weights;
}
