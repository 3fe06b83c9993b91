import type { Tokenizer } from './tokenizer';

/** The log-odds of a crisis for a message with no known token. */
const PRIOR_LOG_ODDS = -3;

export function extractCrisisTokens(
  words: string[],
  tokenizer: Tokenizer,
): string[] {
  const { stems, pairs } = tokenizer.extractTokens(words);
  return [...stems, ...pairs];
}

/** Evaluates a logistic regression whose `weights` the content build learns. */
export function calculateCrisisProbability(
  tokens: string[],
  weights: Map<string, number>,
): number {
  const logOdds = tokens.reduce(
    (sum, token) => sum + (weights.get(token) ?? 0),
    PRIOR_LOG_ODDS,
  );
  return 1 / (1 + Math.exp(-logOdds));
}
