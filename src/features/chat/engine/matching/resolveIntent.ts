import type { ChatContent } from '../chatContent';
import {
  compareKeywords,
  hasOppositePolarity,
  type KeywordOverlap,
} from './keywords';
import { matchIntents } from './matchIntents';
import { findSentenceForm } from './sentenceForm';

/** No pattern overlaps enough of a longer text. */
export const MAX_MATCHED_WORD_COUNT = 30;
/** A score at which a match overrides what the context suggests. */
const CONFIDENT_SCORE = 0.66;
/** A score at which a match with no foreign keyword restates a pattern. */
const PARAPHRASE_SCORE = 0.8;

export interface ResolvedIntent {
  intentId: string;
  score: number;
  /** The message says what a pattern says and nothing more. */
  isParaphrase: boolean;
}

export function isConfident(
  match: ResolvedIntent | undefined,
): match is ResolvedIntent {
  return match !== undefined && match.score >= CONFIDENT_SCORE;
}

/** Rejects a score that comes from shared wording instead of a shared topic. */
function hasSameTopic(
  { sharedCount, foreignCount, containsPattern }: KeywordOverlap,
  score: number,
): boolean {
  return containsPattern
    ? foreignCount < sharedCount || score >= PARAPHRASE_SCORE
    : foreignCount === 0 && score >= CONFIDENT_SCORE;
}

/**
 * Returns the best-scoring intent for normalised `text`, passing over those that
 * differ from it in sentence form, topic or polarity.
 */
export function resolveIntent(
  text: string,
  { intentIndex, replySets }: ChatContent,
): ResolvedIntent | undefined {
  const allWords = text.split(' ');
  if (allWords.length > MAX_MATCHED_WORD_COUNT) {
    return undefined;
  }
  const words = intentIndex.tokenizer.removePadding(allWords);
  const form = findSentenceForm(words);
  for (const { intent, score } of matchIntents(allWords, intentIndex)) {
    if (form && !intent.forms.includes(form)) {
      continue;
    }
    const overlap = compareKeywords(words, intent, intentIndex);
    const intentId = hasOppositePolarity(allWords, intent, intentIndex)
      ? replySets.get(intent.id)?.negatedIntent
      : intent.id;
    if (intentId && hasSameTopic(overlap, score)) {
      const isParaphrase =
        score >= PARAPHRASE_SCORE && overlap.foreignCount === 0;
      return { intentId, score, isParaphrase };
    }
  }
  return undefined;
}
