import { sortByFrequency } from './sortByFrequency';

type PhraseLists = Record<string, string[]>;

const PHRASE_REFERENCE = /<([a-z]\w*)>/gi;
const SLOT = /\{([a-z]\w*)(?:=(\w+))?\}/gi;
const CAPTURING_GROUP_START = /(?<!\\)\((?!\?)/g;

/** Replaces each `<name>` with a non-capturing group of that list's alternatives. */
export function expandPhrases(
  source: string,
  phraseLists: PhraseLists,
): string {
  return source.replace(PHRASE_REFERENCE, (_, name: string) => {
    const alternatives = phraseLists[name];
    if (!alternatives) {
      throw new Error(`Unknown phrase <${name}> in pattern: ${source}`);
    }
    return expandPhrases(
      `(${alternatives.join('|')})`.replace(CAPTURING_GROUP_START, '(?:'),
      phraseLists,
    );
  });
}

/**
 * Returns a regular expression over a whole request, with one capturing group for each slot.
 * Its phrases are expanded on the phone, which keeps the bundle small.
 */
export function compilePattern(pattern: string): {
  template: string;
  slotNames: string[];
} {
  const slotNames: string[] = [];
  const body = pattern
    .replace(CAPTURING_GROUP_START, '(?:')
    .replace(SLOT, (_, slotName: string, phraseName?: string) => {
      slotNames.push(slotName);
      return phraseName ? `(<${phraseName}>)` : '(.+?)';
    });
  return { template: `^(?:${body})$`, slotNames };
}

/** Returns the words that `sources` spell out, most frequent first. */
export function listKeywords(sources: string[]): string[] {
  const matches = sources.join(' ').match(/(?<!\\)[a-z]{3,}\??/g) ?? [];
  return sortByFrequency(
    matches.flatMap(match =>
      match.endsWith('?') ? [match.slice(0, -2), match.slice(0, -1)] : match,
    ),
  );
}
