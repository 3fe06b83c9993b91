/** Translates the rule syntax of docs/chat-engine.md to regular expressions. */
import type {
  ExpressionData,
  RuleData,
  RuleGroupName,
} from '../../../src/features/chat/engine/contentTypes';
import { findRequiredLiterals } from './findRequiredLiterals';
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

export function translateExpression(
  expression: string,
  vocabulary: WordLists,
): string {
  const source = expandVocabulary(translateConjunction(expression), vocabulary)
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
  function buildExpression(expression: string): ExpressionData {
    // Symbol rules match messages that have no words to delimit.
    if (groupName === 'symbols') {
      return { source: expression, literals: [''] };
    }
    const source = translateExpression(expression, vocabulary);
    return { source, literals: findRequiredLiterals(source) };
  }

  return rules.flatMap(({ match, ignore, replies, followUp, ...rule }) =>
    match
      ? {
          ...rule,
          match: match.map(buildExpression),
          ignore: ignore?.map(buildExpression),
        }
      : [],
  );
}
