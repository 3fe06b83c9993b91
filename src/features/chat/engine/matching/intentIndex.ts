import { stemmer } from 'stemmer';

export interface IndexedIntent {
  id: string;
  /** The token IDs of each pattern. */
  patterns: number[][];
  /** The IDs of the stems that some pattern negates. */
  negatedTokenIds: number[];
  /** The IDs of the stems that every pattern containing them negates. */
  alwaysNegatedTokenIds: number[];
}

/** A token's ID is its index in `tokens`, `tokenWeights` and `postings`. */
export interface IntentIndexData {
  intents: IndexedIntent[];
  tokens: string[];
  tokenWeights: number[];
  unknownTokenWeight: number;
  /** For each token, alternating intent indexes and pattern counts. */
  postings: number[][];
}

export interface IntentIndex extends IntentIndexData {
  tokenIds: Map<string, number>;
}

export function loadIntentIndex(data: IntentIndexData): IntentIndex {
  const tokenIds = new Map<string, number>();
  data.tokens.forEach((token, tokenId) => tokenIds.set(token, tokenId));
  return { ...data, tokenIds };
}

export function extractTokens(words: string[]): string[] {
  return [...new Set(words.map(stemmer))];
}
