import type { RuleData, RuleGroupName } from '../contentTypes';

/** Stands between clauses, and around the text, where rules are matched. */
export const CLAUSE_SEPARATOR = ' _ ';

export interface Rule extends Omit<RuleData, 'match' | 'ignore'> {
  match: RegExp;
  /** Matches the phrases that are masked before `match` is tested. */
  ignore?: RegExp;
}

export type RuleGroups = Record<RuleGroupName, Rule[]>;

export interface RuleMatch {
  rule: Rule;
  /** The text of each capturing group that took part in the match. */
  captures: string[];
}

function compileRule({ match, ignore, ...rule }: RuleData): Rule {
  return {
    ...rule,
    match: new RegExp(match),
    ignore: ignore ? new RegExp(ignore, 'g') : undefined,
  };
}

export function compileRuleGroups(
  groups: Record<RuleGroupName, RuleData[]>,
): RuleGroups {
  const entries = Object.entries(groups).map(([name, rules]) => [
    name,
    rules.map(compileRule),
  ]);
  return Object.fromEntries(entries);
}

export function delimitText(text: string): string {
  return CLAUSE_SEPARATOR + text + CLAUSE_SEPARATOR;
}

export function matchRule(rule: Rule, text: string): RuleMatch | undefined {
  let result = rule.match.exec(delimitText(text));
  if (result && rule.ignore) {
    result = rule.match.exec(delimitText(text).replace(rule.ignore, ' -'));
  }
  return result
    ? { rule, captures: result.slice(1).filter(Boolean) }
    : undefined;
}

export function hasIgnoredPhrase({ ignore }: Rule, text: string): boolean {
  return ignore !== undefined && delimitText(text).search(ignore) >= 0;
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
  for (const { match } of rules) {
    const result = match.exec(delimitText(text));
    if (result) {
      const endIndex =
        result.index + result[0].length - CLAUSE_SEPARATOR.length;
      return [
        text.slice(0, endIndex),
        ...splitAfterRules(rules, text.slice(endIndex + 1)),
      ];
    }
  }
  return [text];
}
