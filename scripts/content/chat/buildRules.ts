/** Translates the rule syntax of docs/chat-engine.md to regular expressions. */
import type {
  RuleData,
  RuleGroupName,
} from '../../../src/features/chat/engine/contentTypes';
import type { RuleSource, WordLists } from './sourceSchemas';

const WORD_GAP = '( \\w+){0,4}? ';
const MAX_CUE_DISTANCE_IN_WORDS = 14;

export function expandVocabulary(
  expression: string,
  vocabulary: WordLists,
): string {
  return expression.replace(/<(\w+)>/g, (_, name: string) => {
    const phrases = vocabulary[name];
    if (!phrases) {
      throw new Error(`Unknown word list <${name}> in rule "${expression}"`);
    }
    return `(${expandVocabulary(phrases.join('|'), vocabulary)})`;
  });
}

/** Translates `a & b`: `a`, with `b` somewhere near it on either side. */
function translateConjunction(expression: string): string {
  const [firstCue, ...otherCues] = expression.split(' & ');
  const lookarounds = otherCues.map(
    cue =>
      `((?=( \\S+){0,${MAX_CUE_DISTANCE_IN_WORDS}} (${cue}) )|(?= )(?<= (${cue})( \\S+){1,${MAX_CUE_DISTANCE_IN_WORDS}}))`,
  );
  return `(${firstCue})${lookarounds.join('')}`;
}

export function translateExpressions(
  expressions: string[],
  vocabulary: WordLists,
): string {
  const alternatives = expandVocabulary(
    expressions.map(translateConjunction).join('|'),
    vocabulary,
  )
    .replaceAll(' ... ', WORD_GAP)
    .replace(/\((?!\?)/g, '(?:')
    .replaceAll('[[', '(')
    .replaceAll(']]', ')')
    .replaceAll('^', '(?<=_ )')
    .replaceAll('$', '(?= _)');
  // The constructor rejects a malformed rule here instead of on the phone.
  return new RegExp(` (?:${alternatives})(?= )`).source;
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
