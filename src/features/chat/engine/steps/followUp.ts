import type { Reply } from '../contentTypes';
import { findLastReply, type LastReply } from '../lastReply';
import { matchChoice } from '../matching/matchChoice';
import { isConfident, resolveIntent } from '../matching/resolveIntent';
import { isQuestionOrRequest } from '../message';
import { createResponse } from '../replySelection';
import { findEchoPhrase } from '../text/echo';
import { capitalizeText } from '../text/templates';
import type { Turn, TurnResponse } from '../turn';
import { findShortAnswerId, getAnswerType } from './answerType';
import { createFallback } from './fallback';
import { respondToIntent } from './intent';

/** Allows for a laugh or a comment between a joke and "another one". */
const MAX_REPEATABLE_AGE_IN_TURNS = 3;
const OFFER_OF_MORE = /\b(another|one more|again)\b[^.!]*\?$/i;
const KEYBOARD_MASH = /[^aeiouy\d ]{6}|asdf|qwer/;
const GENERIC_FALLBACK_IDS = ['fallbacks.statement', 'fallbacks.fragment'];
const MAX_ECHOED_WORD_COUNT = 3;
/** Topics that even a single word switches to, such as "bye" or "joke". */
const INTERRUPTING_INTENT =
  /^(greetings|farewells|courtesy|reactions|conversation|capabilities|rudeness|jokes|riddles)\./;

function findEchoAnswer({ message, content }: Turn): string | undefined {
  const isShort = message.body.split(' ').length <= MAX_ECHOED_WORD_COUNT;
  const phrase = isShort
    ? findEchoPhrase(message.body, message.typedText, content.lexicon)
    : undefined;
  return phrase && capitalizeText(phrase);
}

/** Returns whether the message clearly belongs to an intent of its own. */
function isNewTopic(turn: Turn, { replySet, followUp }: LastReply): boolean {
  const match = resolveIntent(turn.message.body, turn.content);
  if (!isConfident(match) || match.intentId === replySet.id) {
    return false;
  }
  // "Football" after "What do you enjoy?" is an answer, though it is an intent.
  const isBareAnswer = followUp.other && findEchoAnswer(turn);
  return !isBareAnswer || INTERRUPTING_INTENT.test(match.intentId);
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
  return choice?.replies ?? typedReplies ?? followUp.other;
}

/** Answers a reply to a question for which the content has no follow-up. */
function respondToUnscriptedAnswer(turn: Turn): TurnResponse | undefined {
  const shortAnswerId = findShortAnswerId(turn);
  // "Ok" accepts an offer, but after any other question it is only a reaction.
  if (shortAnswerId && turn.message.words[0] !== 'ok') {
    return createResponse(turn, 'intent', shortAnswerId);
  }
  const isPlainAnswer =
    !respondToIntent(turn) &&
    GENERIC_FALLBACK_IDS.includes(createFallback(turn).replySetId);
  return isPlainAnswer
    ? createResponse(turn, 'fallback', 'answers.other', {
        values: { answer: findEchoAnswer(turn) },
      })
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
  return lastReply.text.endsWith('?')
    ? respondToUnscriptedAnswer(turn)
    : undefined;
}
