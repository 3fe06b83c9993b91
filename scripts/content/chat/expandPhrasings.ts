import { normalizeText } from '../../../src/features/chat/engine/text/normalization';
import type { IntentSource, WordLists } from './sourceSchemas';

export function expandTemplate(template: string): string[] {
  const [group, alternatives] = /\(([^()]*)\)/.exec(template) ?? [];
  if (!group || !alternatives) {
    return [template];
  }
  return alternatives
    .split('|')
    .flatMap(alternative =>
      expandTemplate(template.replace(group, alternative)),
    );
}

/** Adds the new patterns that `phrasings`, templates by intent ID, expand to. */
export function expandPhrasings(
  intents: IntentSource[],
  phrasings: WordLists,
  spellings: Map<string, string>,
): IntentSource[] {
  const normalizePattern = (pattern: string) =>
    normalizeText(pattern, spellings).join(' ');
  const knownPatterns = new Set(
    intents.flatMap(({ patterns }) => patterns.map(normalizePattern)),
  );
  return intents.map(intent => {
    const newPatterns = (phrasings[intent.id] ?? [])
      .flatMap(expandTemplate)
      .map(normalizePattern)
      .filter(pattern => !knownPatterns.has(pattern));
    newPatterns.forEach(pattern => knownPatterns.add(pattern));
    return { ...intent, patterns: [...intent.patterns, ...newPatterns] };
  });
}
