/** Lowercases `text` and removes accents and vowel marks. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns a predicate that is true when its fields together contain every word of `query`. */
export function createQueryMatcher(
  query: string,
): (...fields: string[]) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return () => true;
  }
  return (...fields) => {
    const text = normalizeSearchText(fields.join(' '));
    return words.every(word => text.includes(word));
  };
}
