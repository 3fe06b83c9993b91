import { calculateCrisisProbability } from '../../../src/features/chat/engine/matching/crisisProbability';
import { hashText } from '../../../src/features/chat/engine/text/hashText';

const EPOCH_COUNT = 20;
const LEARNING_RATE = 0.01;
const NEGLIGIBLE_ERROR = 0.005;
const MIN_STORED_WEIGHT = 0.06;

export interface TrainingExample {
  tokens: string[];
  isCrisis: boolean;
  /** Scales the example's gradient. */
  importance: number;
}

/** Fits token weights by stochastic gradient descent, reproducibly. */
export function trainCrisisWeights(
  examples: TrainingExample[],
): Map<string, number> {
  const shuffledExamples = examples
    .map(example => ({ ...example, hash: hashText(example.tokens.join()) }))
    .sort((first, second) => first.hash - second.hash);
  const weights = new Map<string, number>();
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { tokens, isCrisis, importance } of shuffledExamples) {
      const error =
        Number(isCrisis) - calculateCrisisProbability(tokens, weights);
      if (Math.abs(error) < NEGLIGIBLE_ERROR) {
        continue;
      }
      for (const token of tokens) {
        weights.set(
          token,
          (weights.get(token) ?? 0) + LEARNING_RATE * importance * error,
        );
      }
    }
  }
  return new Map(
    [...weights]
      .filter(([, weight]) => Math.abs(weight) >= MIN_STORED_WEIGHT)
      .map(([token, weight]) => [token, Number(weight.toFixed(2))]),
  );
}
