import { listNestedReplies } from '../../../src/features/chat/engine/replySelection';
import { listPlaceholders } from '../../../src/features/chat/engine/text/templates';
import { normalizeText } from '../../../src/features/chat/engine/text/normalization';
import type { IntentSource, RuleSource } from './sourceSchemas';

const MIN_PATTERN_COUNT = 10;
const MIN_REPLY_COUNT = 3;
const INTENT_PLACEHOLDERS = ['name', 'answer'];

function checkCounts({ id, patterns, replies }: IntentSource): string[] {
  const problems: string[] = [];
  const replyCount = replies.filter(
    reply => !reply.timeOfDay && !reply.text.includes('{'),
  ).length;
  if (patterns.length < MIN_PATTERN_COUNT) {
    problems.push(
      `${id}: has ${patterns.length} patterns, expected at least ${MIN_PATTERN_COUNT}`,
    );
  }
  if (replyCount < MIN_REPLY_COUNT) {
    problems.push(
      `${id}: has ${replyCount} unconditional replies, expected at least ${MIN_REPLY_COUNT}`,
    );
  }
  return problems;
}

function checkPlaceholders({ id, replies, followUp }: IntentSource): string[] {
  return listNestedReplies(replies, followUp)
    .flatMap(reply => listPlaceholders(reply.text))
    .filter(placeholder => !INTENT_PLACEHOLDERS.includes(placeholder))
    .map(placeholder => `${id}: unknown placeholder {${placeholder}}`);
}

function checkIds(intents: IntentSource[]): string[] {
  const ids = intents.map(({ id }) => id);
  return [
    ...ids
      .filter((id, index) => ids.indexOf(id) !== index)
      .map(id => `${id}: duplicate id`),
    ...intents
      .filter(
        ({ negatedIntent }) => negatedIntent && !ids.includes(negatedIntent),
      )
      .map(
        ({ id, negatedIntent }) =>
          `${id}: unknown negatedIntent ${negatedIntent}`,
      ),
  ];
}

function checkDuplicatePatterns(
  intents: IntentSource[],
  spellings: Map<string, string>,
): string[] {
  const problems: string[] = [];
  const intentIdsByPattern = new Map<string, string>();
  for (const { id, patterns } of intents) {
    for (const pattern of patterns) {
      const normalizedPattern = normalizeText(pattern, spellings).join(' ');
      const firstIntentId = intentIdsByPattern.get(normalizedPattern) ?? id;
      intentIdsByPattern.set(normalizedPattern, firstIntentId);
      if (firstIntentId !== id) {
        problems.push(
          `${id}: pattern "${pattern}" is also in ${firstIntentId}`,
        );
      }
    }
  }
  return problems;
}

/** Returns a description of every problem in `intents`. */
export function checkIntents(
  intents: IntentSource[],
  spellings: Map<string, string>,
): string[] {
  return [
    ...checkIds(intents),
    ...intents.flatMap(checkCounts),
    ...intents.flatMap(checkPlaceholders),
    ...checkDuplicatePatterns(intents, spellings),
  ];
}

/** Returns a problem for each wildcard rule that leads to no replies. */
export function checkWildcards(
  rules: RuleSource[],
  intents: IntentSource[],
): string[] {
  const replySetIds = [...intents, ...rules.filter(rule => rule.replies)].map(
    ({ id }) => id,
  );
  return rules
    .flatMap(({ id, opener }) => (opener ? [id, opener] : id))
    .filter(id => !replySetIds.includes(id))
    .map(id => `chat/wildcards.yaml: unknown intent ${id}`);
}
