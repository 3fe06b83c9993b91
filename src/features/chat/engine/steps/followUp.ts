import type { Reply } from '../contentTypes';
import { findLastReply, findListeningId, type LastReply } from '../lastReply';
import { matchChoice } from '../matching/matchChoice';
import { matchClause } from '../matching/matchClause';
import { resolveIntent } from '../matching/resolveIntent';
import { matchFirstRule } from '../matching/rules';
import { isQuestionOrRequest } from '../message';
import { createResponse } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';
import { findEchoAnswer, findShortAnswerId, getAnswerType } from './answerType';
import { createFallback } from './fallback';

/** Allows for a laugh or a comment between a joke and "another one". */
const MAX_REPEATABLE_AGE_IN_TURNS = 3;
const OFFER_OF_MORE = /\b(another|one more|again)\b[^.!]*\?$/i;
const KEYBOARD_MASH = /[^aeiouy\d ]{6}|asdf|qwer/;
/** Topics that even a single word switches to, such as "bye" or "joke". */
const INTERRUPTING_INTENT =
  /^(greetings|farewells|courtesy|reactions|conversation|capabilities|rudeness|jokes|riddles)\./;
/** Topics that one word states in full, such as "exhausted" or "fever". */
const CONDITION_INTENT = /^(feelings|health|sleep|boredom)\./;
/** Topics whose follow-ups expect a cheerful answer. */
const LIGHT_INTENT =
  /^(preferences|hobbies|music|films|books|identity|compliments)\.|^\w+\.(love|partner)$/;
/** Statements that are more often an answer than a change of subject. */
const ANSWERING_INTENT =
  /^wildcards\.(like|love|activity|wantTo|pastime|studying|ambition)/;

/** Returns whether the message clearly belongs to an intent of its own. */
function isNewTopic(turn: Turn, { replySet, followUp }: LastReply): boolean {
  // "Football" after "What do you enjoy?" is an answer, though it is an intent.
  const isBareAnswer = followUp.other && findEchoAnswer(turn);
  return turn.message.clauses.some(clause => {
    const intentId = matchClause(clause, turn)?.intentId;
    if (!intentId || intentId === replySet.id) {
      return false;
    }
    return isBareAnswer
      ? INTERRUPTING_INTENT.test(intentId)
      : !ANSWERING_INTENT.test(intentId);
  });
}

/** Returns whether a light topic's catch-all reply would brush off a misfortune. */
function isUnexpectedBadNews(turn: Turn, { replySet }: LastReply): boolean {
  const { message, content } = turn;
  return (
    LIGHT_INTENT.test(replySet.id) &&
    !findEchoAnswer(turn) &&
    matchFirstRule(content.rules.fallbacks, message.body)?.rule.id ===
      'fallbacks.badNews'
  );
}

function selectBranch(turn: Turn, lastReply: LastReply): Reply[] | undefined {
  const { message, content, state } = turn;
  const { followUp } = lastReply;
  const choice = matchChoice(
    message.body.split(' '),
    followUp,
    content.lexicon,
  );
  const answerType = getAnswerType(turn);
  const typedReplies = answerType && followUp[answerType];
  if (findShortAnswerId(turn)) {
    return choice?.replies ?? typedReplies;
  }
  if (message.clauses.some(clause => isQuestionOrRequest(clause, content))) {
    return choice?.isExact ? choice.replies : undefined;
  }
  if (choice?.isWholeMessage) {
    return choice.replies;
  }
  if (
    state.repeatCount > 0 ||
    KEYBOARD_MASH.test(message.body) ||
    isNewTopic(turn, lastReply)
  ) {
    return undefined;
  }
  const otherReplies = isUnexpectedBadNews(turn, lastReply)
    ? undefined
    : followUp.other;
  return choice?.replies ?? typedReplies ?? otherReplies;
}

/** Answers "what should I do?" or "not sure" in terms of the current topic. */
function respondWithinTopic(
  turn: Turn,
  lastReply: LastReply,
): TurnResponse | undefined {
  const answerId = findShortAnswerId(turn);
  const listeningId = findListeningId(lastReply, turn);
  const isThanks = /\bthank/.test(turn.message.body);
  return answerId &&
    listeningId &&
    !isThanks &&
    turn.state.aftercareTurnCount === 0
    ? createResponse(turn, 'intent', listeningId.replace('listening', answerId))
    : undefined;
}

/** Returns whether a one-word answer has only a loose match to another topic. */
function isStrayAnswer(turn: Turn, { text }: LastReply): boolean {
  const { body } = turn.message;
  if (!text.endsWith('?') || body.includes(' ')) {
    return false;
  }
  const match = resolveIntent(body, turn.content);
  return (
    match !== undefined &&
    match.score < 1 &&
    !INTERRUPTING_INTENT.test(match.intentId) &&
    !CONDITION_INTENT.test(match.intentId)
  );
}

/** Answers "yes", "no" or "ok" where the content has no follow-up for it. */
function respondToUnscriptedAnswer(
  turn: Turn,
  lastReply: LastReply,
): TurnResponse | undefined {
  const answerId = findShortAnswerId(turn);
  // "Ok" accepts an offer, but after any other question it is only a reaction.
  if (
    answerId &&
    lastReply.text.endsWith('?') &&
    turn.message.words[0] !== 'ok'
  ) {
    return createResponse(turn, 'intent', answerId);
  }
  return answerId === 'answers.yes' && findListeningId(lastReply, turn)
    ? createResponse(turn, 'intent', 'answers.acknowledgement')
    : undefined;
}

/** Gives the next joke, riddle or fact for "another one". */
export function respondToRequestForMore(turn: Turn): TurnResponse | undefined {
  const { lastRepeatable, turnCount } = turn.state;
  if (
    !lastRepeatable ||
    turnCount - lastRepeatable.turnIndex > MAX_REPEATABLE_AGE_IN_TURNS
  ) {
    return undefined;
  }
  const answerId = findShortAnswerId(turn);
  const lastReply = findLastReply(turn);
  const acceptsOffer =
    answerId === 'answers.yes' &&
    !lastReply?.followUp.yes &&
    OFFER_OF_MORE.test(lastReply?.text ?? '');
  return answerId === 'answers.more' || acceptsOffer
    ? createResponse(turn, 'intent', lastRepeatable.intentId)
    : undefined;
}

/** Treats the message as a reply to Mynah's last line, if it reads as one. */
export function respondToFollowUp(turn: Turn): TurnResponse | undefined {
  const lastReply = findLastReply(turn);
  if (!lastReply) {
    return undefined;
  }
  const { kind, replySet } = lastReply;
  const replies = selectBranch(turn, lastReply);
  if (replies) {
    return createResponse(turn, kind, replySet.id, {
      replies,
      values: { answer: findEchoAnswer(turn) },
    });
  }
  return (
    respondWithinTopic(turn, lastReply) ??
    respondToUnscriptedAnswer(turn, lastReply) ??
    (isStrayAnswer(turn, lastReply) ? createFallback(turn) : undefined)
  );
}
