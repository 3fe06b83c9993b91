import { matchFirstRule } from '../matching/rules';
import { createResponse } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';

/** Answers a greeting that names the wrong time of day. */
export function respondToMistimedGreeting(
  turn: Turn,
): TurnResponse | undefined {
  const match = matchFirstRule(turn.content.rules.clock, turn.message.body);
  return match && createResponse(turn, 'intent', match.rule.id);
}
