import type { ChatContent } from '../chatContent';
import type { IndexedIntent, IntentIndex } from './intentIndex';
import { matchIntents } from './matchIntents';
import { markNegatedWords } from './negation';
import { findPerspective, isPerspectiveCompatible } from './perspective';

/** No pattern overlaps enough of a longer text. */
export const MAX_MATCHED_WORD_COUNT = 30;
/** A score at which a match overrides what the context suggests. */
const CONFIDENT_SCORE = 0.65;
/** A score at which the message is a pattern, whatever its perspective. */
const NEAR_EXACT_SCORE = 0.95;
/** A word decides polarity if it has this share of the heaviest shared weight. */
const KEYWORD_WEIGHT_SHARE = 0.8;

export interface ResolvedIntent {
  intentId: string;
  score: number;
}

export function isConfident(
  match: ResolvedIntent | undefined,
): match is ResolvedIntent {
  return match !== undefined && match.score >= CONFIDENT_SCORE;
}

/** Returns whether `words` negate a keyword of `intent`, or lack its negation. */
function hasOppositePolarity(
  words: string[],
  intent: IndexedIntent,
  index: IntentIndex,
): boolean {
  const negatedFlags = markNegatedWords(words);
  const intentStemIds = new Set(intent.patterns.flat());
  const sharedStems = words
    .map((word, wordIndex) => {
      const id = index.tokenIds.get(index.tokenizer.getStem(word)) ?? -1;
      return {
        id,
        weight: index.tokenWeights[id] ?? 0,
        isNegated: negatedFlags[wordIndex],
      };
    })
    .filter(({ id }) => intentStemIds.has(id));
  const maxWeight = Math.max(...sharedStems.map(({ weight }) => weight));
  return sharedStems
    .filter(({ weight }) => weight >= KEYWORD_WEIGHT_SHARE * maxWeight)
    .some(({ id, isNegated }) =>
      isNegated
        ? !intent.negatedStemIds.includes(id)
        : intent.alwaysNegatedStemIds.includes(id),
    );
}

/**
 * Returns the best-scoring intent for normalised `text`, passing over those that
 * are about the other speaker or that the message negates.
 */
export function resolveIntent(
  text: string,
  { intentIndex, replySets }: ChatContent,
): ResolvedIntent | undefined {
  const words = text.split(' ');
  if (words.length > MAX_MATCHED_WORD_COUNT) {
    return undefined;
  }
  const perspective = findPerspective(words);
  const matches = matchIntents(words, intentIndex).filter(
    ({ intent, score }) =>
      score >= NEAR_EXACT_SCORE ||
      isPerspectiveCompatible(perspective, intent.perspectives),
  );
  for (const { intent, score } of matches) {
    const intentId = hasOppositePolarity(words, intent, intentIndex)
      ? replySets.get(intent.id)?.negatedIntent
      : intent.id;
    if (intentId) {
      return { intentId, score };
    }
  }
  return undefined;
}
