import { stemmer } from 'stemmer';
import {
  extractTokens,
  type IndexedIntent,
  type IntentIndex,
} from './intentIndex';
import { markNegatedWords } from './negation';

const MATCH_THRESHOLD = 0.5;
const CANDIDATE_COUNT = 30;

export interface IntentMatch {
  intentId: string;
  /** Weighted token overlap, from 0 to 1. An exact pattern scores 1. */
  score: number;
  /** The message says the opposite of the intent's patterns. */
  isNegated: boolean;
}

function hasOppositePolarity(
  words: string[],
  intent: IndexedIntent,
  index: IntentIndex,
): boolean {
  const negatedFlags = markNegatedWords(words);
  const intentTokenIds = new Set(intent.patterns.flat());
  const [keyword] = words
    .map((word, wordIndex) => ({
      tokenId: index.tokenIds.get(stemmer(word)) ?? -1,
      isNegated: negatedFlags[wordIndex],
    }))
    .filter(({ tokenId }) => intentTokenIds.has(tokenId))
    .sort(
      (first, second) =>
        sumWeights([second.tokenId], index) -
        sumWeights([first.tokenId], index),
    );
  if (!keyword) {
    return false;
  }
  return keyword.isNegated
    ? !intent.negatedTokenIds.includes(keyword.tokenId)
    : intent.alwaysNegatedTokenIds.includes(keyword.tokenId);
}

function sumWeights(tokenIds: number[], index: IntentIndex): number {
  return tokenIds.reduce(
    (sum, tokenId) =>
      sum + (index.tokenWeights[tokenId] ?? index.unknownTokenWeight),
    0,
  );
}

function sumCoveredWeights(
  tokenIds: number[],
  index: IntentIndex,
): Map<number, number> {
  const weights = new Map<number, number>();
  for (const tokenId of tokenIds) {
    const postings = index.postings[tokenId] ?? [];
    const tokenWeight = sumWeights([tokenId], index);
    for (let offset = 0; offset < postings.length; offset += 2) {
      const intentIndex = postings[offset] ?? 0;
      const count = postings[offset + 1] ?? 0;
      weights.set(
        intentIndex,
        (weights.get(intentIndex) ?? 0) + (tokenWeight * count) / (count + 1),
      );
    }
  }
  return weights;
}

/** Returns the intent with the highest score, if that is at least 0.5. */
export function matchIntent(
  words: string[],
  index: IntentIndex,
): IntentMatch | undefined {
  const tokenIds = extractTokens(words).map(
    token => index.tokenIds.get(token) ?? -1,
  );
  const messageWeight = sumWeights(tokenIds, index);
  const calculateDice = (pattern: number[]) =>
    (2 *
      sumWeights(
        pattern.filter(tokenId => tokenIds.includes(tokenId)),
        index,
      )) /
    (messageWeight + sumWeights(pattern, index));
  const [best] = [...sumCoveredWeights(tokenIds, index)]
    .sort((first, second) => second[1] - first[1])
    .slice(0, CANDIDATE_COUNT)
    .map(([intentIndex, coveredWeight]) => {
      const intent = index.intents[intentIndex];
      const dice = Math.max(...(intent?.patterns ?? []).map(calculateDice));
      return {
        intent,
        score: dice === 1 ? 1 : (dice + coveredWeight / messageWeight) / 2,
      };
    })
    .sort((first, second) => second.score - first.score);
  if (!best?.intent || best.score < MATCH_THRESHOLD) {
    return undefined;
  }
  return {
    intentId: best.intent.id,
    score: best.score,
    isNegated: hasOppositePolarity(words, best.intent, index),
  };
}
