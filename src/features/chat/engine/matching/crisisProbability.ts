import type { Tokenizer } from './tokenizer';

/** The log-odds of a crisis for a message with no known token. */
const PRIOR_LOG_ODDS = -4;

/** Returns keywords, adjacent words and keywords, concepts and pairs of concepts. */
export function extractCrisisTokens(
  words: string[],
  tokenizer: Tokenizer,
  conceptsByStem: Map<string, string>,
): string[] {
  const { stems, pairs } = tokenizer.extractTokens(words);
  const concepts = [
    ...new Set(stems.flatMap(stem => conceptsByStem.get(stem) ?? [])),
  ].sort();
  const conceptPairs = concepts.flatMap((concept, index) =>
    concepts.slice(index).map(otherConcept => `${concept}+${otherConcept}`),
  );
  const keywords = stems.filter(tokenizer.isKeyword);
  const keywordPairs = keywords
    .slice(1)
    .map((keyword, index) => `${keywords[index]}~${keyword}`);
  return [...keywords, ...pairs, ...keywordPairs, ...conceptPairs];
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
