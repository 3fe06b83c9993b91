import type { PackedIntegers } from './packedIntegers';
import type { SentenceForm } from './sentenceForm';
import {
  createTokenizer,
  type Tokenizer,
  type TokenizerData,
} from './tokenizer';

export interface IndexedIntent {
  id: string;
  /** The token IDs of the stems of each pattern. */
  patterns: PackedIntegers[];
  /** The IDs of the keywords that some pattern negates. */
  negatedStemIds: number[];
  /** The IDs of the keywords that every pattern containing them negates. */
  alwaysNegatedStemIds: number[];
  /** The forms that its patterns have. */
  forms: SentenceForm[];
}

/** A token's ID is its index in `tokenLines`, `tokenWeights` and `postings`. */
export interface IntentIndexData {
  tokenizerData: TokenizerData;
  intents: IndexedIntent[];
  /** One token per line. */
  tokenLines: string;
  /** Higher for a token that is concentrated in few intents. */
  tokenWeights: PackedIntegers;
  /** For each token, alternating intent indexes and its weight in that intent. */
  postings: PackedIntegers[];
}

export interface IntentIndex extends IntentIndexData {
  tokens: string[];
  tokenizer: Tokenizer;
  tokenIds: Map<string, number>;
}

export function loadIntentIndex(data: IntentIndexData): IntentIndex {
  const tokenIds = new Map<string, number>();
  const tokens = data.tokenLines.split('\n');
  tokens.forEach((token, tokenId) => tokenIds.set(token, tokenId));
  return {
    ...data,
    tokens,
    tokenizer: createTokenizer(data.tokenizerData),
    tokenIds,
  };
}
