import { matchFirstRule } from '../matching/rules';
import { isQuestionOrRequest } from '../message';
import { createResponse } from '../replySelection';
import { createCaptureValues } from '../text/echo';
import { isKnownWord } from '../text/lexicon';
import type { Turn, TurnResponse } from '../turn';

const LONG_STORY_WORD_COUNT = 40;
const MIN_KNOWN_WORD_SHARE = 0.4;

/** Returns a reply that fits the kind of message: question, news, request. */
export function createFallback(turn: Turn): TurnResponse {
  const { words, clauses, body, typedText } = turn.message;
  const { lexicon, rules } = turn.content;
  const question = clauses
    .filter(clause => isQuestionOrRequest(clause, turn.content))
    .pop();
  const knownWordCount = words.filter(word =>
    isKnownWord(word, lexicon),
  ).length;
  let response: TurnResponse | undefined;
  if (knownWordCount < MIN_KNOWN_WORD_SHARE * words.length) {
    response = createResponse(turn, 'fallback', 'fallbacks.unknownWords');
  } else if (!question && words.length >= LONG_STORY_WORD_COUNT) {
    response = createResponse(turn, 'fallback', 'fallbacks.longStory');
  } else {
    const match = matchFirstRule(rules.fallbacks, question ?? body);
    response = createResponse(
      turn,
      'fallback',
      match?.rule.id ?? 'fallbacks.statement',
      {
        values: createCaptureValues(match?.captures ?? [], typedText, lexicon),
      },
    );
  }
  if (!response) {
    throw new Error('A fallback reply set has no unconditional reply');
  }
  return response;
}
