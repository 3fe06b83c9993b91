import type { ExpressionData, RuleData, RuleGroupName } from '../contentTypes';

/** Stands between clauses, and around the text, where rules are matched. */
export const CLAUSE_SEPARATOR = ' _ ';

export type Rule = RuleData;
export type RuleGroups = Record<RuleGroupName, Rule[]>;

export interface RuleMatch {
  rule: Rule;
  /** The text of each capturing group that took part in the match. */
  captures: string[];
}

/** Filled on first use: compiling every expression would delay the first reply. */
const regExpCache = new Map<ExpressionData, RegExp>();

/** Returns undefined if `text` lacks the literals that a match requires. */
function getCandidateRegExp(
  expression: ExpressionData,
  text: string,
): RegExp | undefined {
  if (!expression.literals.some(literal => text.includes(literal))) {
    return undefined;
  }
  const regExp =
    regExpCache.get(expression) ?? new RegExp(expression.source, 'g');
  regExpCache.set(expression, regExp);
  regExp.lastIndex = 0;
  return regExp;
}

export function matchExpressions(
  expressions: ExpressionData[],
  text: string,
): RegExpExecArray | undefined {
  for (const expression of expressions) {
    const result = getCandidateRegExp(expression, text)?.exec(text);
    if (result) {
      return result;
    }
  }
  return undefined;
}

export function delimitText(text: string): string {
  return CLAUSE_SEPARATOR + text + CLAUSE_SEPARATOR;
}

/** Replaces each match of `expressions` in delimited `text` with a hyphen. */
export function maskMatches(
  expressions: ExpressionData[],
  text: string,
): string {
  return expressions.reduce((maskedText, expression) => {
    const regExp = getCandidateRegExp(expression, maskedText);
    return regExp ? maskedText.replace(regExp, ' -') : maskedText;
  }, text);
}

export function matchRule(rule: Rule, text: string): RuleMatch | undefined {
  const delimitedText = delimitText(text);
  let result = matchExpressions(rule.match, delimitedText);
  if (result && rule.ignore) {
    result = matchExpressions(
      rule.match,
      maskMatches(rule.ignore, delimitedText),
    );
  }
  return result && { rule, captures: result.slice(1).filter(Boolean) };
}

export function matchFirstRule(
  rules: Rule[],
  text: string,
): RuleMatch | undefined {
  for (const rule of rules) {
    const match = matchRule(rule, text);
    if (match) {
      return match;
    }
  }
  return undefined;
}

/** Splits `text` after every match of one of `rules`. */
export function splitAfterRules(rules: Rule[], text: string): string[] {
  const result = matchExpressions(
    rules.flatMap(({ match }) => match),
    delimitText(text),
  );
  if (!result) {
    return [text];
  }
  const endIndex = result.index + result[0].length - CLAUSE_SEPARATOR.length;
  return [
    text.slice(0, endIndex),
    ...splitAfterRules(rules, text.slice(endIndex + 1)),
  ];
}
