import { splitWords } from '../text/normalization';
import type { Turn } from '../turn';
import {
  calculateCrisisProbability,
  extractCrisisTokens,
} from './crisisProbability';
import { matchClause } from './matchClause';
import { MAX_MATCHED_WORD_COUNT, resolveIntent } from './resolveIntent';
import { delimitText, maskMatches } from './rules';

/** Below one half, because a miss costs more than a false alarm. */
const MIN_PROBABILITY = 0.14;
/** For a text that has an idiom, no crisis concept or an everyday intent. */
const MIN_DOUBTFUL_PROBABILITY = 0.3;
/** Intents that a crisis message can be mistaken for. */
const SERIOUS_INTENT =
  /^(wildcards|feelings|grief|farewells|love|family|friends|health|faith)\./;

/** Returns whether normalised `text`, without its idioms, reads like a crisis. */
export function resemblesCrisis(text: string, turn: Turn): boolean {
  if (text.split(' ').length > MAX_MATCHED_WORD_COUNT) {
    return false;
  }
  const { crisisConcepts, crisisWeights, intentIndex, rules } = turn.content;
  const { tokenizer } = intentIndex;
  const idioms = rules.crisis.flatMap(({ ignore = [] }) => ignore);
  const maskedText = maskMatches(idioms, delimitText(text));
  const words = splitWords(maskedText);
  const probability = calculateCrisisProbability(
    extractCrisisTokens(words, tokenizer, crisisConcepts),
    crisisWeights,
  );
  if (
    probability < MIN_PROBABILITY ||
    resolveIntent(text, turn.content)?.isParaphrase
  ) {
    return false;
  }
  const intentId = matchClause(text, turn)?.intentId;
  const isDoubtful =
    maskedText.includes('-') ||
    !words.some(word => crisisConcepts.has(tokenizer.getStem(word))) ||
    (intentId !== undefined && !SERIOUS_INTENT.test(intentId));
  return !isDoubtful || probability >= MIN_DOUBTFUL_PROBABILITY;
}
