import { matchClause, type ClauseMatch } from '../matching/matchClause';
import { resolveIntent } from '../matching/resolveIntent';
import { isQuestionOrRequest } from '../message';
import { createResponse, prependPart, selectReply } from '../replySelection';
import { removeQuestion } from '../text/templates';
import type { ResponsePart, Turn, TurnResponse } from '../turn';
import { createFallback } from './fallback';

/** The intents that can answer one statement of several, most important first. */
const STATEMENT_PRIORITIES = [
  /^(grief|rudeness|farewells)\./,
  /^(?!wildcards|feelings|greetings|reactions|courtesy)/,
  /^(wildcards|feelings)\./,
];
const INVITATION = /\b(tell me|say it|try me|go on|go ahead|start)\b/i;

function respondToMatch(
  turn: Turn,
  { intentId, values, openerId }: ClauseMatch,
): TurnResponse | undefined {
  const response = createResponse(turn, 'intent', intentId, { values });
  return response && openerId
    ? prependPart(selectReply(turn, openerId, { values }), response)
    : response;
}

/** Selects a reply that needs no answer once its question is removed. */
function selectOpeningReply(
  turn: Turn,
  { intentId, values }: ClauseMatch,
): ResponsePart | undefined {
  const replies = turn.content.replySets
    .get(intentId)
    ?.replies.filter(
      ({ text }) => removeQuestion(text) && !INVITATION.test(text),
    );
  return selectReply(turn, intentId, { replies, values });
}

/** Returns the match that matters most: the event rather than the mood. */
function matchStatements(
  turn: Turn,
  statements: string[],
): ClauseMatch | undefined {
  const matches = statements.flatMap(
    statement => matchClause(statement, turn) ?? [],
  );
  return STATEMENT_PRIORITIES.flatMap(priority =>
    matches.filter(({ intentId }) => priority.test(intentId)),
  )[0];
}

/** Answers the last question, after one other part: "I'm bored. Tell me a joke". */
function respondToClauses(turn: Turn): TurnResponse | undefined {
  const { clauses } = turn.message;
  const questions = clauses.filter(clause =>
    isQuestionOrRequest(clause, turn.content),
  );
  const statementMatch = matchStatements(
    turn,
    clauses.filter(clause => !questions.includes(clause)),
  );
  const questionMatches = questions.flatMap(
    question => matchClause(question, turn) ?? [],
  );
  const closingMatch = questionMatches.pop();
  const endsWithQuestion = questions.includes(
    clauses[clauses.length - 1] ?? '',
  );
  if (!closingMatch && !endsWithQuestion) {
    return statementMatch && respondToMatch(turn, statementMatch);
  }
  const openingMatch = questionMatches.pop() ?? statementMatch;
  const response = closingMatch && respondToMatch(turn, closingMatch);
  if (!openingMatch || openingMatch.intentId === closingMatch?.intentId) {
    return response;
  }
  return prependPart(
    selectOpeningReply(turn, openingMatch),
    response ?? createFallback(turn),
  );
}

export function respondToIntent(turn: Turn): TurnResponse | undefined {
  const { body, clauses } = turn.message;
  if (clauses.length === 1) {
    const match = matchClause(body, turn);
    return match && respondToMatch(turn, match);
  }
  const bodyMatch = resolveIntent(body, turn.content);
  const response = bodyMatch?.isParaphrase ? undefined : respondToClauses(turn);
  return response ?? (bodyMatch && respondToMatch(turn, bodyMatch));
}
