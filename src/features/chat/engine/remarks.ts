import { findLastReply } from './lastReply';
import { matchFirstRule } from './matching/rules';
import { addReminder } from './memory/reminders';
import { isQuestionOrRequest } from './message';
import {
  appendPart,
  createResponse,
  prependPart,
  selectReply,
} from './replySelection';
import type { Turn, TurnResponse } from './turn';

const PERSISTENT_REPEAT_COUNT = 2;

/** Returns a greeting or thanks, and answers a closing "and you?". */
function addAsideReplies(response: TurnResponse, turn: Turn): TurnResponse {
  const { asideIds, body } = turn.message;
  // The "you" of "shut up, you" asks nothing.
  if (response.replySetId.startsWith('rudeness.')) {
    return response;
  }
  if (
    asideIds.includes('asides.andYou') &&
    !isQuestionOrRequest(body, turn.content)
  ) {
    const lastReply = findLastReply(turn);
    const replies = lastReply?.followUp.andYou;
    const replySetId =
      lastReply && replies ? lastReply.replySet.id : 'answers.andYou';
    return appendPart(response, selectReply(turn, replySetId, { replies }));
  }
  const openerId = asideIds.filter(id => turn.content.replySets.has(id)).pop();
  return openerId && !response.replySetId.startsWith('courtesy.')
    ? prependPart(selectReply(turn, openerId), response)
    : response;
}

function addRepetitionRemark(response: TurnResponse, turn: Turn): TurnResponse {
  const { content, message, state } = turn;
  const match = matchFirstRule(content.rules.repetition, message.body);
  const remark = match && selectReply(turn, match.rule.id);
  if (!remark || content.replySets.get(response.replySetId)?.repeatable) {
    return response;
  }
  return state.repeatCount < PERSISTENT_REPEAT_COUNT
    ? prependPart(remark, response)
    : (createResponse(turn, 'fallback', 'repetition.persistent') ?? response);
}

/** Adds what an attentive listener would say around the main reply. */
export function addRemarks(response: TurnResponse, turn: Turn): TurnResponse {
  if (response.kind === 'crisis' || turn.state.aftercareTurnCount > 0) {
    return response;
  }
  return turn.state.repeatCount > 0
    ? addRepetitionRemark(response, turn)
    : addReminder(addAsideReplies(response, turn), turn);
}
