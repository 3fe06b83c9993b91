import type { IndexedIntent, IntentIndex } from './intentIndex';

const MATCH_THRESHOLD = 0.5;
/** Only the intents that cover the message best are compared pattern by pattern. */
const CANDIDATE_COUNT = 12;
/** On the scale of `tokenWeights`, where a stem unique to one intent is 1,000. */
const UNKNOWN_STEM_WEIGHT = 1500;
const UNKNOWN_PAIR_WEIGHT = 100;
const MISSING_STEM_FACTOR = 0.8;
const EXTRA_STEM_FACTOR = 0.3;

export interface IntentMatch {
  intent: IndexedIntent;
  /** Shared weight over shared plus differing weight. An exact pattern scores 1. */
  score: number;
}

interface Overlap {
  intent: IndexedIntent;
  /** The intent's weights for the message's tokens that it has. */
  sharedWeight: number;
  /** The weight of the message's tokens that none of its patterns has. */
  foreignWeight: number;
}

function lookUpTokens(tokens: string[], index: IntentIndex): number[] {
  return tokens.flatMap(token => index.tokenIds.get(token) ?? []);
}

function sumWeights(tokenIds: number[], { tokenWeights }: IntentIndex): number {
  return tokenIds.reduce((sum, id) => sum + tokenWeights.charCodeAt(id), 0);
}

/** Returns the overlaps that could reach the threshold. */
function listOverlaps(
  tokenIds: number[],
  messageWeight: number,
  { intents, postings, tokenWeights }: IntentIndex,
): Overlap[] {
  const sharedWeights = new Int32Array(intents.length);
  const foreignWeights = new Int32Array(intents.length).fill(messageWeight);
  for (const tokenId of tokenIds) {
    const entries = postings[tokenId] ?? '';
    const tokenWeight = tokenWeights.charCodeAt(tokenId);
    for (let offset = 0; offset < entries.length; offset += 2) {
      const intentIndex = entries.charCodeAt(offset);
      sharedWeights[intentIndex] =
        (sharedWeights[intentIndex] ?? 0) + entries.charCodeAt(offset + 1);
      foreignWeights[intentIndex] =
        (foreignWeights[intentIndex] ?? 0) - tokenWeight;
    }
  }
  const overlaps: Overlap[] = [];
  intents.forEach((intent, intentIndex) => {
    const sharedWeight = sharedWeights[intentIndex] ?? 0;
    const foreignWeight = foreignWeights[intentIndex] ?? 0;
    if (sharedWeight / (sharedWeight + foreignWeight) >= MATCH_THRESHOLD) {
      overlaps.push({ intent, sharedWeight, foreignWeight });
    }
  });
  return overlaps;
}

/** Returns the weight of the stems in which the nearest pattern differs. */
function calculatePatternDistance(
  stemIds: number[],
  { patterns }: IndexedIntent,
  index: IntentIndex,
): number {
  const stemIdSet = new Set(stemIds);
  const stemWeight = sumWeights(stemIds, index);
  const distances = patterns.map(pattern => {
    let missingWeight = 0;
    let extraWeight = stemWeight;
    for (let offset = 0; offset < pattern.length; offset++) {
      const id = pattern.charCodeAt(offset);
      if (stemIdSet.has(id)) {
        extraWeight -= index.tokenWeights.charCodeAt(id);
      } else {
        missingWeight += index.tokenWeights.charCodeAt(id);
      }
    }
    return (
      MISSING_STEM_FACTOR * missingWeight + EXTRA_STEM_FACTOR * extraWeight
    );
  });
  return Math.min(...distances);
}

function calculateScore(
  { sharedWeight, foreignWeight }: Overlap,
  patternDistance = 0,
): number {
  return sharedWeight / (sharedWeight + foreignWeight + patternDistance);
}

/** Returns the intents that score at least 0.5 for `words`, highest first. */
export function matchIntents(
  words: string[],
  index: IntentIndex,
): IntentMatch[] {
  const { stems, pairs } = index.tokenizer.extractTokens(words);
  const stemIds = lookUpTokens(stems, index);
  const pairIds = lookUpTokens(pairs, index);
  const tokenIds = [...stemIds, ...pairIds];
  const messageWeight =
    sumWeights(tokenIds, index) +
    UNKNOWN_STEM_WEIGHT * (stems.length - stemIds.length) +
    UNKNOWN_PAIR_WEIGHT * (pairs.length - pairIds.length);
  return listOverlaps(tokenIds, messageWeight, index)
    .sort((first, second) => calculateScore(second) - calculateScore(first))
    .filter(
      ({ foreignWeight }, rank) =>
        rank < CANDIDATE_COUNT || foreignWeight === 0,
    )
    .map(overlap => ({
      intent: overlap.intent,
      score: calculateScore(
        overlap,
        calculatePatternDistance(stemIds, overlap.intent, index),
      ),
    }))
    .filter(({ score }) => score >= MATCH_THRESHOLD)
    .sort((first, second) => second.score - first.score);
}
