import type { IndexedIntent, IntentIndex } from './intentIndex';
import { markNegatedWords } from './negation';
import { unpackIntegers } from './packedIntegers';

/** A word decides polarity if it has this share of the heaviest shared weight. */
const POLARITY_WEIGHT_SHARE = 0.8;

export interface KeywordOverlap {
  /** The message's keywords that some pattern has. */
  sharedCount: number;
  /** The message's keywords that no pattern has. */
  foreignCount: number;
  /** The message has every keyword of some pattern that has any. */
  containsPattern: boolean;
}

export function compareKeywords(
  words: string[],
  intent: IndexedIntent,
  { tokens, tokenizer }: IntentIndex,
): KeywordOverlap {
  const keywords = words.map(tokenizer.getStem).filter(tokenizer.isKeyword);
  const patterns = intent.patterns.map(pattern =>
    unpackIntegers(pattern)
      .map(stemId => tokens[stemId] ?? '')
      .filter(tokenizer.isKeyword),
  );
  const sharedCount = keywords.filter(keyword =>
    patterns.some(pattern => pattern.includes(keyword)),
  ).length;
  return {
    sharedCount,
    foreignCount: keywords.length - sharedCount,
    containsPattern: patterns.some(
      pattern =>
        pattern.length > 0 && pattern.every(stem => keywords.includes(stem)),
    ),
  };
}

/** Returns whether `words` negate a keyword of `intent`, or lack its negation. */
export function hasOppositePolarity(
  words: string[],
  intent: IndexedIntent,
  index: IntentIndex,
): boolean {
  const negatedFlags = markNegatedWords(words);
  const intentStemIds = new Set(unpackIntegers(intent.patterns.join('')));
  const sharedStems = words
    .map((word, wordIndex) => {
      const stem = index.tokenizer.getStem(word);
      const id = index.tokenIds.get(stem) ?? -1;
      return {
        id,
        stem,
        weight: index.tokenWeights.charCodeAt(id),
        isNegated: negatedFlags[wordIndex],
      };
    })
    .filter(
      ({ id, stem }) =>
        intentStemIds.has(id) && index.tokenizer.isKeyword(stem),
    );
  const maxWeight = Math.max(...sharedStems.map(({ weight }) => weight));
  return sharedStems
    .filter(({ weight }) => weight >= POLARITY_WEIGHT_SHARE * maxWeight)
    .some(({ id, isNegated }) =>
      isNegated
        ? !intent.negatedStemIds.includes(id)
        : intent.alwaysNegatedStemIds.includes(id),
    );
}
