import type { RuleData, RuleGroupName } from '../contentTypes';

export interface Rule {
  id: string;
  match: RegExp;
  /** Matches the phrases that are masked before `match` is tested. */
  ignore?: RegExp;
}

export type RuleGroups = Record<RuleGroupName, Rule[]>;

export interface RuleMatch {
  id: string;
  /** The text of each capturing group that took part in the match. */
  captures: string[];
}

function compileRule({ id, match, ignore }: RuleData): Rule {
  return {
    id,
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

/** Returns the first of `rules` that matches `text`. */
export function matchRules(rules: Rule[], text: string): RuleMatch | undefined {
  // Rules delimit words with spaces, the first and last word included.
  const paddedText = ` ${text} `;
  for (const { id, match, ignore } of rules) {
    let result = match.exec(paddedText);
    if (result && ignore) {
      result = match.exec(paddedText.replace(ignore, ' _'));
    }
    if (result) {
      return { id, captures: result.slice(1).filter(Boolean) };
    }
  }
  return undefined;
}
