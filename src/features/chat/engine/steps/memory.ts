import { stemmer } from 'stemmer';
import type { FactQuery } from '../contentTypes';
import type { Fact } from '../conversationState';
import {
  createFactValues,
  matchMemoryRules,
  type MemoryMatch,
} from '../memory/facts';
import { isQuestionOrRequest } from '../message';
import { createResponse, prependPart } from '../replySelection';
import {
  fillTemplate,
  listPlaceholders,
  type TemplateValues,
} from '../text/templates';
import type { Turn, TurnResponse } from '../turn';
import { respondToIntent } from './intent';

const MAX_RECALLED_FACT_COUNT = 6;

function joinPhrases(phrases: string[]): string {
  return phrases.join(', ').replace(/, (?=[^,]*$)/, ' and ');
}

function summarizeFact(fact: Fact, { content, now }: Turn): string {
  const [reply] = content.replySets.get(`summary.${fact.type}`)?.replies ?? [];
  return fillTemplate(reply?.text ?? '', createFactValues(fact, now));
}

function recallValues(
  { type, subject }: FactQuery,
  turn: Turn,
): TemplateValues | undefined {
  const facts = turn.state.facts
    .filter(fact => type === 'all' || fact.type === type)
    .filter(fact => !subject || stemmer(fact.subject) === stemmer(subject))
    .slice(-MAX_RECALLED_FACT_COUNT);
  const phrases = facts.map(fact =>
    type === 'all' ? summarizeFact(fact, turn) : fact.value,
  );
  return (
    facts[0] && {
      ...createFactValues(facts[0], turn.now),
      value: joinPhrases(phrases.filter(Boolean)),
    }
  );
}

function respondToRecall(
  turn: Turn,
  type: string,
  { rule, subject, values }: MemoryMatch,
): TurnResponse | undefined {
  const recalledValues = recallValues({ type, subject }, turn);
  const usesFact = (text: string) =>
    listPlaceholders(text).some(name => name === 'value' || name === 'day');
  const replies = turn.content.replySets
    .get(rule.id)
    ?.replies.filter(({ text }) => !recalledValues || usesFact(text));
  return createResponse(turn, 'intent', rule.id, {
    replies,
    values: { ...values, ...recalledValues },
  });
}

/** Answers what follows an introduction: "I'm Ada and I failed my exam". */
function respondToLastClause(turn: Turn): TurnResponse | undefined {
  const body = turn.message.clauses.slice(1).pop();
  if (!body) {
    return undefined;
  }
  const clauseTurn = {
    ...turn,
    message: {
      ...turn.message,
      body,
      clauses: [body],
      unrepairedClauses: turn.message.unrepairedClauses.slice(-1),
    },
  };
  const isStatedFact =
    !isQuestionOrRequest(body, turn.content) && findAnswerableMatch(clauseTurn);
  return isStatedFact ? undefined : respondToIntent(clauseTurn);
}

function findAnswerableMatch(turn: Turn): MemoryMatch | undefined {
  return matchMemoryRules(turn).find(({ rule }) =>
    turn.content.replySets.has(rule.id),
  );
}

/** Acknowledges a fact such as a name, or answers a question about one. */
export function respondToMemory(turn: Turn): TurnResponse | undefined {
  const match = findAnswerableMatch(turn);
  if (!match) {
    return undefined;
  }
  if (match.rule.recall) {
    return respondToRecall(turn, match.rule.recall.type, match);
  }
  const acknowledgement = createResponse(turn, 'intent', match.rule.id, {
    values: match.values,
  });
  const response = respondToLastClause(turn);
  return response
    ? prependPart(acknowledgement?.parts[0], response)
    : acknowledgement;
}
