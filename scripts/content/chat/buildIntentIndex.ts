import { stemmer } from 'stemmer';
import { extractTokens, type IntentIndexData } from '../../../src/features/chat/engine/matching/intentIndex';
import { markNegatedWords } from '../../../src/features/chat/engine/matching/negation';

export interface NormalizedIntent {
  id: string;
  /** The words of each pattern. */
  patterns: string[][];
}

export function buildIntentIndex(sources: NormalizedIntent[]): IntentIndexData {
  const allPatterns = sources.flatMap(({ patterns }) => patterns);
  const tokens = [...new Set(allPatterns.flatMap(extractTokens))];
  const tokenIds = new Map(tokens.map((token, tokenId) => [token, tokenId]));
  const getTokenId = (token: string) => tokenIds.get(token) ?? -1;
  const intents = sources.map(({ id, patterns }) => {
    const negatedIds = new Set<number>();
    const affirmedIds = new Set<number>();
    for (const words of patterns) {
      const negatedFlags = markNegatedWords(words);
      words.forEach((word, index) => (negatedFlags[index] ? negatedIds : affirmedIds).add(getTokenId(stemmer(word))));
    }
    return {
      id,
      patterns: patterns.map(words => extractTokens(words).map(getTokenId)),
      negatedTokenIds: [...negatedIds],
      alwaysNegatedTokenIds: [...negatedIds].filter(tokenId => !affirmedIds.has(tokenId)),
    };
  });
  const patternCounts = tokens.map(() => new Map<number, number>());
  intents.forEach(({ patterns }, intentIndex) => {
    for (const tokenId of patterns.flat()) {
      const counts = patternCounts[tokenId];
      counts?.set(intentIndex, (counts.get(intentIndex) ?? 0) + 1);
    }
  });
  const calculateWeight = (patternCount: number) => Math.round(100 * Math.log(1 + allPatterns.length / patternCount) ** 0.75);
  return {
    intents,
    tokens,
    tokenWeights: patternCounts.map(counts => calculateWeight([...counts.values()].reduce((sum, count) => sum + count))),
    unknownTokenWeight: calculateWeight(1),
    postings: patternCounts.map(counts => [...counts].flat()),
  };
}
