import type { FactTemplate } from '../contentTypes';
import { MAX_FACT_COUNT, type Fact } from '../conversationState';
import { CLAUSE_SEPARATOR, matchRule, type Rule } from '../matching/rules';
import { createCaptureValues } from '../text/echo';
import { isKnownWord, type Lexicon } from '../text/lexicon';
import { normalizeText, splitWords } from '../text/normalization';
import {
  capitalizeText,
  fillTemplate,
  type TemplateValues,
} from '../text/templates';
import { repairTypos } from '../text/typoRepair';
import type { Turn } from '../turn';
import { formatEventDay, parseEventDay } from './eventDay';

const OPPOSITE_TYPES = new Map([
  ['like', 'dislike'],
  ['dislike', 'like'],
]);

export interface MemoryMatch {
  rule: Rule;
  /** The captures that are safe to echo, as typed. */
  values: TemplateValues;
  /** The normalised subject of the fact that is stated or asked for. */
  subject: string;
  /** Present if the rule remembers something. */
  fact?: Fact;
}

function isProperNoun(word: string, lexicon: Lexicon): boolean {
  const repairedWords = repairTypos(
    normalizeText(word, lexicon.spellings),
    lexicon,
  );
  return (
    /^[A-Z][^A-Z]{2,}$/.test(word) &&
    !repairedWords.some(repairedWord => isKnownWord(repairedWord, lexicon))
  );
}

function findFactValue(
  template: FactTemplate,
  values: TemplateValues,
  lexicon: Lexicon,
): string | undefined {
  const value = fillTemplate(template.value, values);
  const hasFunctionWord = splitWords(value).some(word =>
    lexicon.functionWords.has(word),
  );
  if (
    !value ||
    hasFunctionWord ||
    (template.properNoun && !isProperNoun(value, lexicon))
  ) {
    return undefined;
  }
  return template.type === 'name' ? capitalizeText(value) : value;
}

function matchMemoryRule(
  rule: Rule,
  { message, content, state, now }: Turn,
): MemoryMatch | undefined {
  const match = matchRule(
    rule,
    message.unrepairedClauses.join(CLAUSE_SEPARATOR),
  );
  if (!match) {
    return undefined;
  }
  const { remember, recall } = rule;
  const captures = { 1: match.captures[0], 2: match.captures[1] };
  const values = createCaptureValues(
    match.captures,
    message.typedText,
    content.lexicon,
  );
  const subject = fillTemplate((remember ?? recall)?.subject ?? '', captures);
  if (!remember) {
    return { rule, values, subject };
  }
  const value = findFactValue(remember, values, content.lexicon);
  const eventTime = remember.day
    ? parseEventDay(fillTemplate(remember.day, captures), now).getTime()
    : null;
  return value
    ? {
        rule,
        values,
        subject,
        fact: {
          type: remember.type,
          subject,
          value,
          eventTime,
          turnIndex: state.turnCount,
          usedReminderIds: [],
        },
      }
    : undefined;
}

/** Returns what the message states, asks for or retracts about the user. */
export function matchMemoryRules(turn: Turn): MemoryMatch[] {
  return turn.content.rules.memory.flatMap(
    rule => matchMemoryRule(rule, turn) ?? [],
  );
}

function isReplacedBy(oldFact: Fact, newFact: Fact): boolean {
  return (
    oldFact.subject === newFact.subject &&
    [newFact.type, OPPOSITE_TYPES.get(newFact.type)].includes(oldFact.type)
  );
}

/** Returns the conversation's facts, updated with those in the message. */
export function updateFacts(turn: Turn): Fact[] {
  let { facts } = turn.state;
  for (const { rule, fact } of matchMemoryRules(turn)) {
    facts = facts.filter(({ type }) => type !== rule.forget);
    if (fact) {
      facts = [...facts.filter(oldFact => !isReplacedBy(oldFact, fact)), fact];
    }
  }
  return facts.slice(-MAX_FACT_COUNT);
}

export function createFactValues(
  { subject, value, eventTime }: Fact,
  now: Date,
): TemplateValues {
  return {
    subject,
    value,
    day: eventTime === null ? undefined : formatEventDay(eventTime, now),
  };
}
