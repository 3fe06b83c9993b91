const loadedUrls = new Set<string>();

function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}

function recordEntries(entries: PerformanceEntry[]): void {
  entries.forEach(entry => loadedUrls.add(removeFragment(entry.name)));
}

/** The page's own timing buffer is not enough: it is small, and analytics scripts clear it. */
export function observeLoadedResources(): void {
  recordEntries(performance.getEntriesByType('resource'));
  new PerformanceObserver(list => recordEntries(list.getEntries())).observe({
    entryTypes: ['resource'],
  });
}

/** False for a resource that is unused or stalled. The print engine would wait for a stalled one. */
export function isResourceLoaded(url: string): boolean {
  return (
    loadedUrls.has(removeFragment(url)) ||
    performance.getEntriesByName(url).length > 0
  );
}
