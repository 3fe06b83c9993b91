/** Translates the rule syntax of docs/chat-engine.md to regular expressions. */
import type { RuleData, RuleGroupName } from '../../../src/features/chat/engine/contentTypes';
import type { RuleSource, WordLists } from './sourceSchemas';

const WORD_GAP = '( \\w+){0,4}? ';

export function expandVocabulary(expression: string, vocabulary: WordLists): string {
  return expression.replace(/<(\w+)>/g, (_, name: string) => {
    const phrases = vocabulary[name];
    if (!phrases) {
      throw new Error(`Unknown word list <${name}> in rule "${expression}"`);
    }
    return `(${expandVocabulary(phrases.join('|'), vocabulary)})`;
  });
}

function translateExpressions(expressions: string[], vocabulary: WordLists): string {
  const alternatives = expandVocabulary(expressions.join('|'), vocabulary)
    .replaceAll(' ... ', WORD_GAP)
    .replace(/\((?!\?)/g, '(?:')
    .replaceAll('[[', '(')
    .replaceAll(']]', ')')
    .replaceAll('^', '(?<=^ )')
    .replaceAll('$', '(?= $)');
  // The constructor rejects a malformed rule here instead of on the phone.
  return new RegExp(` (?:${alternatives})(?= )`).source;
}

export function buildRules(groupName: RuleGroupName, rules: RuleSource[], vocabulary: WordLists): RuleData[] {
  // Symbol rules match messages that have no words to delimit.
  const translate = (expressions: string[]) =>
    groupName === 'symbols' ? expressions.join('|') : translateExpressions(expressions, vocabulary);
  return rules.flatMap(({ id, match, ignore }) =>
    match ? { id, match: translate(match), ignore: ignore && translate(ignore) } : [],
  );
}
