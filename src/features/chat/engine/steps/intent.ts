import {
  isConfident,
  resolveIntent,
  type ResolvedIntent,
} from '../matching/resolveIntent';
import { isQuestionOrRequest } from '../message';
import { createResponse, prependPart, selectReply } from '../replySelection';
import { removeQuestion } from '../text/templates';
import type { ResponsePart, Turn, TurnResponse } from '../turn';
import { createFallback } from './fallback';

/** A shorter statement is a fragment of its neighbour, not a part of its own. */
const MIN_STATEMENT_WORD_COUNT = 3;

interface MatchedClause {
  isQuestion: boolean;
  match: ResolvedIntent | undefined;
}

function matchClauses({ message, content }: Turn): MatchedClause[] {
  return message.clauses.flatMap(clause => {
    const isQuestion = isQuestionOrRequest(clause, content);
    const text = clause.replace(/^(and|but|so) /, '');
    if (!isQuestion && text.split(' ').length < MIN_STATEMENT_WORD_COUNT) {
      return [];
    }
    const match = resolveIntent(text, content);
    return isQuestion || isConfident(match) ? { isQuestion, match } : [];
  });
}

function findBestMatch(
  matches: (ResolvedIntent | undefined)[],
): ResolvedIntent | undefined {
  return matches
    .flatMap(match => match ?? [])
    .sort((first, second) => second.score - first.score)[0];
}

/** Selects a reply that still says something once its question is removed. */
function selectOpeningReply(
  turn: Turn,
  intentId: string,
): ResponsePart | undefined {
  const replies = turn.content.replySets
    .get(intentId)
    ?.replies.filter(({ text }) => removeQuestion(text));
  return selectReply(turn, intentId, { replies });
}

/** Answers both parts of a message such as "I'm bored. Tell me a joke". */
function respondToTwoParts(
  turn: Turn,
  clauses: MatchedClause[],
  bodyMatch: ResolvedIntent | undefined,
): TurnResponse | undefined {
  const opening = findBestMatch(clauses.slice(0, -1).map(({ match }) => match));
  const closing = clauses[clauses.length - 1];
  if (
    !opening ||
    !closing?.isQuestion ||
    closing.match?.intentId === opening.intentId
  ) {
    return undefined;
  }
  const response = closing.match
    ? createResponse(turn, 'intent', closing.match.intentId)
    : !bodyMatch && createFallback(turn);
  return response
    ? prependPart(selectOpeningReply(turn, opening.intentId), response)
    : undefined;
}

export function respondToIntent(turn: Turn): TurnResponse | undefined {
  const bodyMatch = resolveIntent(turn.message.body, turn.content);
  const isOnePart = turn.message.clauses.length === 1 || bodyMatch?.score === 1;
  const clauses = isOnePart ? [] : matchClauses(turn);
  // An unanswered question matters more than a weak match on what led up to it.
  const questions = clauses.filter(({ isQuestion }) => isQuestion);
  const bestMatch = findBestMatch([
    bodyMatch,
    ...(questions.length > 0 ? questions : clauses).map(({ match }) => match),
  ]);
  return (
    respondToTwoParts(turn, clauses, bodyMatch) ??
    (bestMatch && createResponse(turn, 'intent', bestMatch.intentId))
  );
}
