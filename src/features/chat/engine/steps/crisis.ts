import { findLastReply } from '../lastReply';
import {
  calculateCrisisProbability,
  extractCrisisTokens,
} from '../matching/crisisProbability';
import {
  isConfident,
  MAX_MATCHED_WORD_COUNT,
  resolveIntent,
} from '../matching/resolveIntent';
import {
  hasIgnoredPhrase,
  matchFirstRule,
  matchRule,
  type Rule,
} from '../matching/rules';
import { isQuestionOrRequest } from '../message';
import { createResponse } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';
import { getAnswerType } from './answerType';

const AFTERCARE_TURN_COUNT = 10;
/** The last turns of aftercare, in which any clear intent changes the subject. */
const LIGHT_AFTERCARE_TURN_COUNT = 2;
/** Below one half, because a miss costs more than a false alarm. */
const MIN_CRISIS_PROBABILITY = 0.35;

function resemblesCrisis(
  text: string,
  alarmRule: Rule,
  { content }: Turn,
): boolean {
  const words = text.split(' ');
  if (words.length > MAX_MATCHED_WORD_COUNT || !matchRule(alarmRule, text)) {
    return false;
  }
  const tokens = extractCrisisTokens(words, content.intentIndex.tokenizer);
  return (
    calculateCrisisProbability(tokens, content.crisisWeights) >=
      MIN_CRISIS_PROBABILITY &&
    !content.rules.crisis.some(rule => hasIgnoredPhrase(rule, text)) &&
    !isConfident(resolveIntent(text, content))
  );
}

function createCrisisResponse(
  turn: Turn,
  replySetId: string,
  aftercareTurnCount: number,
): TurnResponse | undefined {
  const response = createResponse(turn, 'crisis', replySetId);
  return response && { ...response, stateChanges: { aftercareTurnCount } };
}

export function respondToCrisis(turn: Turn): TurnResponse | undefined {
  const { content, message, state } = turn;
  const rule = matchFirstRule(content.rules.crisis, message.fullText)?.rule;
  if (rule?.id !== 'crisis.suspected') {
    return rule && createCrisisResponse(turn, rule.id, AFTERCARE_TURN_COUNT);
  }
  return [message.body, ...message.clauses].some(text =>
    resemblesCrisis(text, rule, turn),
  )
    ? createCrisisResponse(
        turn,
        rule.id,
        Math.max(state.aftercareTurnCount, LIGHT_AFTERCARE_TURN_COUNT),
      )
    : undefined;
}

function isChangeOfSubject({ message, content, state }: Turn): boolean {
  return (
    (state.aftercareTurnCount <= LIGHT_AFTERCARE_TURN_COUNT ||
      isQuestionOrRequest(message.body, content)) &&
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
    return createCrisisResponse(turn, ruleId, 0);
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
