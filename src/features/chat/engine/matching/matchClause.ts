import { isQuestionOrRequest, type Message } from '../message';
import { createCaptureValues } from '../text/echo';
import { fillTemplate, type TemplateValues } from '../text/templates';
import type { Turn } from '../turn';
import { resolveIntent } from './resolveIntent';
import { matchFirstRule, matchRule } from './rules';

const CONJUNCTION = /^(and|but|so|or) /;
/** Precedes a phrase that adds detail: "I have a cold / and can't go out". */
const MODIFIER_START =
  / (?=(and|because|but|so|when|since|while|if|that|what|i|in|on|at|for|with|about|from|after|during|like|as|this|all|now|today|tonight|lately|though)\b)/g;
const MIN_HEAD_WORD_COUNT = 3;
const MAX_HEAD_COUNT = 3;
const MIN_HEAD_SCORE = 0.9;
const MAX_REWRITE_COUNT = 2;

export interface ClauseMatch {
  intentId: string;
  /** The phrases that a wildcard rule captured. */
  values?: TemplateValues;
  /** The reply set that introduces the intent's reply. */
  openerId?: string;
}

/** Several steps match the same clauses of one message. */
const matchCache = new WeakMap<Message, Map<string, ClauseMatch | undefined>>();

/** Returns the first wildcard rule whose captures are all safe to echo. */
function matchWildcards(
  text: string,
  { content, message }: Turn,
): ClauseMatch | undefined {
  for (const rule of content.rules.wildcards) {
    const captures = matchRule(rule, text)?.captures;
    const values =
      captures &&
      createCaptureValues(captures, message.typedText, content.lexicon);
    if (values && Object.values(values).every(Boolean)) {
      return { intentId: rule.id, values, openerId: rule.opener };
    }
  }
  return undefined;
}

/** Matches the start of a statement, without the details that follow it. */
function matchHead(text: string, { content }: Turn): ClauseMatch | undefined {
  if (isQuestionOrRequest(text, content)) {
    return undefined;
  }
  const { getStem, isKeyword } = content.intentIndex.tokenizer;
  return [...text.matchAll(MODIFIER_START)]
    .map(({ index }) => text.slice(0, index).split(' '))
    .filter(
      words =>
        words.length >= MIN_HEAD_WORD_COUNT &&
        words.map(getStem).some(isKeyword),
    )
    .slice(0, MAX_HEAD_COUNT)
    .flatMap(words => resolveIntent(words.join(' '), content) ?? [])
    .filter(({ score }) => score >= MIN_HEAD_SCORE)
    .pop();
}

function rewriteClause(text: string, { content }: Turn): string | undefined {
  const match = matchFirstRule(content.rules.rewrites, text);
  return (
    match?.rule.rewrite &&
    fillTemplate(match.rule.rewrite, {
      1: match.captures[0],
      2: match.captures[1],
    })
  );
}

/** Tries the surest kind of match first, and a plainer wording last. */
function findClauseMatch(
  clause: string,
  turn: Turn,
  rewriteCount = 0,
): ClauseMatch | undefined {
  const match = resolveIntent(clause, turn.content);
  if (match?.isParaphrase) {
    return match;
  }
  const text = clause.replace(CONJUNCTION, '');
  const looseMatch =
    matchWildcards(text, turn) ?? match ?? matchHead(text, turn);
  if (looseMatch || rewriteCount === MAX_REWRITE_COUNT) {
    return looseMatch;
  }
  const plainerText = rewriteClause(text, turn);
  return plainerText
    ? findClauseMatch(plainerText, turn, rewriteCount + 1)
    : undefined;
}

export function matchClause(
  clause: string,
  turn: Turn,
): ClauseMatch | undefined {
  const matches = matchCache.get(turn.message) ?? new Map();
  matchCache.set(turn.message, matches);
  if (!matches.has(clause)) {
    matches.set(clause, findClauseMatch(clause, turn));
  }
  return matches.get(clause);
}
