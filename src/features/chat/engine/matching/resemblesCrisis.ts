import type { ChatContent } from '../chatContent';
import { splitWords } from '../text/normalization';
import {
  calculateCrisisProbability,
  extractCrisisTokens,
} from './crisisProbability';
import { MAX_MATCHED_WORD_COUNT, resolveIntent } from './resolveIntent';
import { delimitText, maskMatches } from './rules';

/** Below one half, because a miss costs more than a false alarm. */
const MIN_CRISIS_PROBABILITY = 0.23;
/** What remains of a sentence after an idiom is masked is less reliable. */
const MIN_MASKED_CRISIS_PROBABILITY = 0.5;

/** Returns whether normalised `text`, without its idioms, reads like a crisis. */
export function resemblesCrisis(text: string, content: ChatContent): boolean {
  if (text.split(' ').length > MAX_MATCHED_WORD_COUNT) {
    return false;
  }
  const { crisisConcepts, crisisWeights, intentIndex, rules } = content;
  const idioms = rules.crisis.flatMap(({ ignore = [] }) => ignore);
  const maskedText = maskMatches(idioms, delimitText(text));
  const minProbability = maskedText.includes('-')
    ? MIN_MASKED_CRISIS_PROBABILITY
    : MIN_CRISIS_PROBABILITY;
  const probability = calculateCrisisProbability(
    extractCrisisTokens(
      splitWords(maskedText),
      intentIndex.tokenizer,
      crisisConcepts,
    ),
    crisisWeights,
  );
  return (
    probability >= minProbability && !resolveIntent(text, content)?.isParaphrase
  );
}
