import type {
  IndexedIntent,
  IntentIndexData,
} from '../../../src/features/chat/engine/matching/intentIndex';
import { markNegatedWords } from '../../../src/features/chat/engine/matching/negation';
import { packIntegers } from '../../../src/features/chat/engine/matching/packedIntegers';
import { findSentenceForm } from '../../../src/features/chat/engine/matching/sentenceForm';
import {
  createTokenizer,
  type Tokenizer,
  type TokenizerData,
} from '../../../src/features/chat/engine/matching/tokenizer';

/** Weights are integers, so that an exact pattern scores exactly 1. */
const WEIGHT_SCALE = 1000;
const MAX_ENTROPY_DISCOUNT = 0.9;
/** How much a token counts when an intent has it and when an intent lacks it. */
const STEM_FACTORS = { shared: 2.8, foreign: 1 };
const PAIR_FACTORS = { shared: 1.3, foreign: 0.15 };
/** A token has half its weight at this share of an average intent's patterns. */
const HALF_SATURATION_SHARE = 0.04;
const INTENT_SHARE_EXPONENT = 0.3;

interface NormalizedIntent {
  id: string;
  /** The words of each pattern. */
  patterns: string[][];
}

interface WeightScales {
  maxEntropy: number;
  halfSaturationCount: number;
}

/** The number of patterns that contain one token, by intent index. */
type PatternCounts = Map<number, number>;

function isPair(token: string): boolean {
  return token.includes(' ');
}

function countTokens(
  intents: NormalizedIntent[],
  tokenizer: Tokenizer,
): Map<string, PatternCounts> {
  const countsByToken = new Map<string, PatternCounts>();
  intents.forEach(({ patterns }, intentIndex) => {
    const tokens = patterns
      .map(tokenizer.extractTokens)
      .flatMap(({ stems, pairs }) => [...stems, ...pairs]);
    for (const token of tokens) {
      const counts: PatternCounts = countsByToken.get(token) ?? new Map();
      countsByToken.set(
        token,
        counts.set(intentIndex, (counts.get(intentIndex) ?? 0) + 1),
      );
    }
  });
  return countsByToken;
}

/**
 * A token weighs more the fewer intents it is spread over. Within an intent, it
 * weighs more the more patterns have it and the larger their share of its uses.
 */
function weighToken(
  token: string,
  counts: PatternCounts,
  { maxEntropy, halfSaturationCount }: WeightScales,
): { weight: number; postings: number[] } {
  const factors = isPair(token) ? PAIR_FACTORS : STEM_FACTORS;
  const totalCount = [...counts.values()].reduce((sum, count) => sum + count);
  const entropy = [...counts.values()].reduce(
    (sum, count) => sum - (count / totalCount) * Math.log(count / totalCount),
    0,
  );
  const baseWeight =
    WEIGHT_SCALE * (1 - (MAX_ENTROPY_DISCOUNT * entropy) / maxEntropy);
  const postings = [...counts].flatMap(([intentIndex, count]) => {
    const saturation = count / (count + halfSaturationCount);
    const share = (count / (totalCount + 1)) ** INTENT_SHARE_EXPONENT;
    return [
      intentIndex,
      Math.ceil(baseWeight * factors.shared * saturation * share),
    ];
  });
  return { weight: Math.ceil(baseWeight * factors.foreign), postings };
}

function indexIntent(
  { id, patterns }: NormalizedIntent,
  tokenIds: Map<string, number>,
  tokenizer: Tokenizer,
): IndexedIntent {
  const getStemId = (stem: string) => tokenIds.get(stem) ?? -1;
  const negatedIds = new Set<number>();
  const affirmedIds = new Set<number>();
  for (const words of patterns) {
    const negatedFlags = markNegatedWords(words);
    words.map(tokenizer.getStem).forEach((stem, index) => {
      if (tokenizer.isKeyword(stem)) {
        (negatedFlags[index] ? negatedIds : affirmedIds).add(getStemId(stem));
      }
    });
  }
  return {
    id,
    patterns: patterns.map(words =>
      packIntegers(tokenizer.extractTokens(words).stems.map(getStemId)),
    ),
    negatedStemIds: [...negatedIds],
    alwaysNegatedStemIds: [...negatedIds].filter(
      stemId => !affirmedIds.has(stemId),
    ),
    forms: [
      ...new Set(
        patterns.flatMap(
          words => findSentenceForm(tokenizer.removePadding(words)) ?? [],
        ),
      ),
    ],
  };
}

export function buildIntentIndex(
  intents: NormalizedIntent[],
  tokenizerData: TokenizerData,
): IntentIndexData {
  const tokenizer = createTokenizer(tokenizerData);
  // Stems come before pairs, so that their IDs are small enough to pack.
  const tokenCounts = [...countTokens(intents, tokenizer)].sort(
    ([first], [second]) => Number(isPair(first)) - Number(isPair(second)),
  );
  const tokens = tokenCounts.map(([token]) => token);
  const tokenIds = new Map(tokens.map((token, tokenId) => [token, tokenId]));
  const patternCount = intents.flatMap(({ patterns }) => patterns).length;
  const scales = {
    maxEntropy: Math.log(intents.length + 1),
    halfSaturationCount:
      (HALF_SATURATION_SHARE * patternCount) / intents.length,
  };
  const weighedTokens = tokenCounts.map(([token, counts]) =>
    weighToken(token, counts, scales),
  );
  return {
    tokenizerData,
    intents: intents.map(intent => indexIntent(intent, tokenIds, tokenizer)),
    tokenLines: tokens.join('\n'),
    tokenWeights: packIntegers(weighedTokens.map(({ weight }) => weight)),
    postings: weighedTokens.map(({ postings }) => packIntegers(postings)),
  };
}
