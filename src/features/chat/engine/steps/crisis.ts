import { findLastReply } from '../lastReply';
import { isConfident, resolveIntent } from '../matching/resolveIntent';
import { matchFirstRule } from '../matching/rules';
import { isQuestionOrRequest } from '../message';
import { createResponse } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';
import { getAnswerType } from './answerType';

const AFTERCARE_TURN_COUNT = 5;

export function respondToCrisis(turn: Turn): TurnResponse | undefined {
  const match = matchFirstRule(
    turn.content.rules.crisis,
    turn.message.fullText,
  );
  const response = match && createResponse(turn, 'crisis', match.rule.id);
  return (
    response && {
      ...response,
      stateChanges: { aftercareTurnCount: AFTERCARE_TURN_COUNT },
    }
  );
}

function isChangeOfSubject({ message, content }: Turn): boolean {
  return (
    isQuestionOrRequest(message.body, content) &&
    isConfident(resolveIntent(message.body, content))
  );
}

/** Keeps the turns after a crisis message caring, unless the user moves on. */
export function respondWithAftercare(turn: Turn): TurnResponse | undefined {
  if (turn.state.aftercareTurnCount === 0) {
    return undefined;
  }
  const ruleId = matchFirstRule(
    turn.content.rules.aftercare,
    turn.message.fullText,
  )?.rule.id;
  if (ruleId === 'aftercare.retraction') {
    const response = createResponse(turn, 'crisis', ruleId);
    return response && { ...response, stateChanges: { aftercareTurnCount: 0 } };
  }
  const lastReply = findLastReply(turn);
  const answerType = getAnswerType(turn);
  const replies = answerType && lastReply?.followUp[answerType];
  if (lastReply && replies) {
    return createResponse(turn, lastReply.kind, lastReply.replySet.id, {
      replies,
    });
  }
  if (!ruleId && isChangeOfSubject(turn)) {
    return undefined;
  }
  return createResponse(turn, 'crisis', ruleId ?? 'aftercare.listening');
}
