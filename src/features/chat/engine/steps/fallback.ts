import { findLastReply, findListeningId } from '../lastReply';
import { matchFirstRule } from '../matching/rules';
import { isQuestionOrRequest } from '../message';
import { createResponse } from '../replySelection';
import { createCaptureValues } from '../text/echo';
import { isKnownWord } from '../text/lexicon';
import type { Turn, TurnResponse } from '../turn';
import { findEchoAnswer } from './answerType';

const LONG_STORY_WORD_COUNT = 40;
const MIN_KNOWN_WORD_SHARE = 0.4;
/** Fallbacks that say less than a reply that knows the current topic. */
const VAGUE_FALLBACK =
  /\.(statement|fragment|continuation|aboutSome\w+|opinion|duration|denial|selfDescription|possession|pastEvent|plan)$/;
/** Fallbacks that would ask the user to explain a plain answer. */
const PUZZLED_FALLBACK = /\.(statement|fragment|aboutSomething|opinion)$/;

/** Returns a reply set that takes the message as more on the current topic. */
function findContinuationId(
  turn: Turn,
  fallbackId: string,
): string | undefined {
  const lastReply = findLastReply(turn);
  if (!lastReply || !VAGUE_FALLBACK.test(fallbackId)) {
    return undefined;
  }
  const isAnswer =
    lastReply.text.endsWith('?') && PUZZLED_FALLBACK.test(fallbackId);
  return (
    findListeningId(lastReply, turn) ?? (isAnswer ? 'answers.other' : undefined)
  );
}

/** Returns the fallback for gibberish or a long story. */
function findShapeId(
  { message, content }: Turn,
  hasQuestion: boolean,
): string | undefined {
  const { words } = message;
  const knownWords = words.filter(
    word => /^\d/.test(word) || isKnownWord(word, content.lexicon),
  );
  if (knownWords.length < MIN_KNOWN_WORD_SHARE * words.length) {
    return 'fallbacks.unknownWords';
  }
  return !hasQuestion && words.length >= LONG_STORY_WORD_COUNT
    ? 'fallbacks.longStory'
    : undefined;
}

/** Returns a reply that fits the kind of message: question, news, request. */
export function createFallback(turn: Turn): TurnResponse {
  const { clauses, body, typedText } = turn.message;
  const { lexicon, rules } = turn.content;
  const question = clauses
    .filter(clause => isQuestionOrRequest(clause, turn.content))
    .pop();
  const match = matchFirstRule(rules.fallbacks, question ?? body);
  const fallbackId =
    findShapeId(turn, question !== undefined) ??
    match?.rule.id ??
    'fallbacks.statement';
  const replySetId = findContinuationId(turn, fallbackId) ?? fallbackId;
  const response = createResponse(turn, 'fallback', replySetId, {
    values: {
      ...createCaptureValues(match?.captures ?? [], typedText, lexicon),
      answer: findEchoAnswer(turn),
    },
  });
  if (!response) {
    throw new Error(`Reply set ${replySetId} has no unconditional reply`);
  }
  return response;
}
