import { findLastReply } from '../lastReply';
import { resemblesCrisis } from '../matching/resemblesCrisis';
import { isConfident, resolveIntent } from '../matching/resolveIntent';
import { delimitText, maskMatches, matchFirstRule } from '../matching/rules';
import { isQuestionOrRequest } from '../message';
import { createResponse } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';
import { getAnswerType } from './answerType';

const AFTERCARE_TURN_COUNT = 10;
/** Follows a crisis that is only suspected. The user can change the subject at once. */
const CHECK_IN_TURN_COUNT = 1;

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
  return state.aftercareTurnCount <= CHECK_IN_TURN_COUNT &&
    texts.some(text => resemblesCrisis(text, turn))
    ? setAftercareTurnCount(
        createResponse(turn, 'crisis', 'crisis.suspected'),
        CHECK_IN_TURN_COUNT,
      )
    : undefined;
}

function isChangeOfSubject({ message, content, state }: Turn): boolean {
  return (
    state.aftercareTurnCount <= CHECK_IN_TURN_COUNT ||
    (isQuestionOrRequest(message.body, content) &&
      isConfident(resolveIntent(message.body, content)))
  );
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
    const { kind, replySet } = lastReply;
    const response = createResponse(turn, kind, replySet.id, { replies });
    // "No" to "Are you safe?" confirms a suspected crisis.
    return kind === 'crisis' && answerType !== 'yes'
      ? setAftercareTurnCount(response, AFTERCARE_TURN_COUNT)
      : response;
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
