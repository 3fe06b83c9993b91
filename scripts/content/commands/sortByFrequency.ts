/** Returns the distinct `words`, most frequent first. */
export function sortByFrequency(words: string[]): string[] {
  const counts = new Map<string, number>();
  words.forEach(word => counts.set(word, (counts.get(word) ?? 0) + 1));
  return [...counts]
    .sort((first, second) => second[1] - first[1])
    .map(([word]) => word);
}
