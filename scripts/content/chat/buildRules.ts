/** Translates the rule syntax of docs/chat-engine.md to regular expressions. */
import type {
  RuleData,
  RuleGroupName,
} from '../../../src/features/chat/engine/contentTypes';
import type { RuleSource, WordLists } from './sourceSchemas';

const WORD_GAP = '( \\w+){0,4}? ';
const NEARBY_WORDS = '( \\S+){0,14}';

export function expandVocabulary(
  expression: string,
  vocabulary: WordLists,
): string {
  return expression.replace(/<(\w+)>/g, (_, name: string) => {
    const phrases = vocabulary[name];
    if (!phrases) {
      throw new Error(`Unknown word list <${name}> in a chat rule`);
    }
    return `(${expandVocabulary(phrases.join('|'), vocabulary)})`;
  });
}

/** Translates `a & b`: `a`, with `b` somewhere near it on either side. */
function translateConjunction(expression: string): string {
  const [firstCue, ...otherCues] = expression.split(' & ');
  const lookarounds = otherCues.map(
    cue => `((?=${NEARBY_WORDS} (${cue}) )|(?<= (${cue})${NEARBY_WORDS} \\S+))`,
  );
  return otherCues.length > 0
    ? `(${firstCue})(?= )${lookarounds.join('')}`
    : expression;
}

function splitAlternatives(expression: string): string[] {
  let depth = 0;
  const markedCharacters = [...expression].map(character => {
    depth += Number(character === '(') - Number(character === ')');
    return character === '|' && depth === 0 ? '\n' : character;
  });
  return markedCharacters.join('').split('\n');
}

/** Joins alternatives so that a word list that starts several is tested once. */
function joinAlternatives(alternatives: string[]): string {
  const suffixesByPrefix = new Map<string, string[]>();
  for (const alternative of alternatives) {
    const prefix = /^<\w+>/.exec(alternative)?.[0] ?? '';
    suffixesByPrefix.set(prefix, [
      ...(suffixesByPrefix.get(prefix) ?? []),
      alternative.slice(prefix.length),
    ]);
  }
  return [...suffixesByPrefix]
    .map(([prefix, suffixes]) => `${prefix}(${suffixes.join('|')})`)
    .join('|');
}

export function translateExpressions(
  expressions: string[],
  vocabulary: WordLists,
): string {
  const alternatives = expressions
    .map(translateConjunction)
    .flatMap(splitAlternatives);
  const source = expandVocabulary(joinAlternatives(alternatives), vocabulary)
    .replaceAll(' ... ', WORD_GAP)
    .replace(/\((?!\?)/g, '(?:')
    .replaceAll('[[', '(')
    .replaceAll(']]', ')')
    .replaceAll('^', '(?<=_ )')
    .replaceAll('$', '(?= _)');
  // The constructor rejects a malformed rule here instead of on the phone.
  return new RegExp(` (?:${source})(?= )`).source;
}

export function buildRules(
  groupName: RuleGroupName,
  rules: RuleSource[],
  vocabulary: WordLists,
): RuleData[] {
  // Symbol rules match messages that have no words to delimit.
  const translate = (expressions: string[]) =>
    groupName === 'symbols'
      ? expressions.join('|')
      : translateExpressions(expressions, vocabulary);
  return rules.flatMap(({ match, ignore, replies, followUp, ...rule }) =>
    match
      ? {
          ...rule,
          match: translate(match),
          ignore: ignore && translate(ignore),
        }
      : [],
  );
}
