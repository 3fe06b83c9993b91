import { findLastReply } from '../lastReply';
import { matchClause } from '../matching/matchClause';
import { resemblesCrisis } from '../matching/resemblesCrisis';
import { isConfident, resolveIntent } from '../matching/resolveIntent';
import { delimitText, maskMatches, matchFirstRule } from '../matching/rules';
import { isQuestionOrRequest } from '../message';
import { createResponse } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';
import { getAnswerType } from './answerType';

const AFTERCARE_TURN_COUNT = 10;
/** The last turns of aftercare, in which any intent changes the subject. */
const LIGHT_AFTERCARE_TURN_COUNT = 2;

function setAftercareTurnCount(
  response: TurnResponse | undefined,
  aftercareTurnCount: number,
): TurnResponse | undefined {
  return response && { ...response, stateChanges: { aftercareTurnCount } };
}

/** Returns whether the message takes a crisis back without raising another. */
function isRetraction({ message, content, state }: Turn): boolean {
  if (state.aftercareTurnCount === 0) {
    return false;
  }
  const { aftercare, crisis } = content.rules;
  const rule = matchFirstRule(aftercare, message.fullText)?.rule;
  return (
    rule?.id === 'aftercare.retraction' &&
    !matchFirstRule(
      crisis,
      maskMatches(rule.match, delimitText(message.fullText)),
    )
  );
}

export function respondToCrisis(turn: Turn): TurnResponse | undefined {
  const { content, message, state } = turn;
  if (isRetraction(turn)) {
    return setAftercareTurnCount(
      createResponse(turn, 'intent', 'aftercare.retraction'),
      0,
    );
  }
  const rule = matchFirstRule(content.rules.crisis, message.fullText)?.rule;
  if (rule) {
    return setAftercareTurnCount(
      createResponse(turn, 'crisis', rule.id),
      AFTERCARE_TURN_COUNT,
    );
  }
  const { words, clauses } = message;
  const texts = [words.join(' '), ...(clauses.length > 1 ? clauses : [])];
  return state.aftercareTurnCount <= LIGHT_AFTERCARE_TURN_COUNT &&
    texts.some(text => resemblesCrisis(text, content))
    ? setAftercareTurnCount(
        createResponse(turn, 'crisis', 'crisis.suspected'),
        LIGHT_AFTERCARE_TURN_COUNT,
      )
    : undefined;
}

function isChangeOfSubject(turn: Turn): boolean {
  const { message, content, state } = turn;
  const isQuestion = isQuestionOrRequest(message.body, content);
  return state.aftercareTurnCount <= LIGHT_AFTERCARE_TURN_COUNT
    ? isQuestion || matchClause(message.body, turn) !== undefined
    : isQuestion && isConfident(resolveIntent(message.body, content));
}

/** Keeps the turns after a crisis message caring, unless the user moves on. */
export function respondWithAftercare(turn: Turn): TurnResponse | undefined {
  if (turn.state.aftercareTurnCount === 0) {
    return undefined;
  }
  const lastReply = findLastReply(turn);
  const answerType = getAnswerType(turn);
  const replies = answerType && lastReply?.followUp[answerType];
  if (lastReply && replies) {
    return createResponse(turn, lastReply.kind, lastReply.replySet.id, {
      replies,
    });
  }
  const ruleId = matchFirstRule(
    turn.content.rules.aftercare,
    turn.message.fullText,
  )?.rule.id;
  const hasMovedOn = lastReply?.kind !== 'crisis' || isChangeOfSubject(turn);
  return !ruleId && hasMovedOn
    ? undefined
    : createResponse(turn, 'crisis', ruleId ?? 'aftercare.listening');
}
