import { matchExpressions } from '../matching/rules';
import { createResponse } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';

/** Answers a message of emoji, punctuation or another script. */
export function respondToSymbols(turn: Turn): TurnResponse | undefined {
  const { words, typedText } = turn.message;
  if (words.length > 0) {
    return undefined;
  }
  const rule = turn.content.rules.symbols.find(({ match }) =>
    matchExpressions(match, typedText),
  );
  return createResponse(turn, 'fallback', rule?.id ?? 'symbols.punctuation');
}
