import { getTextLength } from './dom';
import type { PageActivity } from './pageActivity';
import { waitUntil } from './timing';

/** Less text than this, such as "Loading…", is not content while the page is still busy. */
const MIN_CONTENT_LENGTH = 20;
/** With less text than this, a script may yet build the main content, so the waits are longer. */
const LONG_PAGE_LENGTH = 1000;
const LONG_PAGE_WAITS = { idleMs: 100, timeoutMs: 4000 };
const SHORT_PAGE_WAITS = { idleMs: 1000, timeoutMs: 10_000 };
const BLOCKED_PARSER_TIMEOUT_MS = 2000;
/** Allows for the delivery of the `loaded` message. */
const DEADLINE_MARGIN_MS = 1000;

/**
 * Resolves when the page is idle, or has content and has stayed busy for too long.
 * Never resolves for a page that redirects or whose content does not arrive.
 */
export async function waitForContent(
  activity: PageActivity,
  loadDeadline: number,
): Promise<void> {
  await waitForMarkup();
  const startTime = Date.now();
  await waitUntil(() => {
    const textLength = getTextLength(document.body);
    const isStatic = document.scripts.length === 0;
    const { idleMs, timeoutMs } =
      isStatic || textLength >= LONG_PAGE_LENGTH
        ? LONG_PAGE_WAITS
        : SHORT_PAGE_WAITS;
    const isIdle =
      document.readyState === 'complete' &&
      !activity.hasPendingWork() &&
      (isStatic || activity.getIdleDuration() >= idleMs);
    const hasTimedOut =
      Date.now() >=
      Math.min(startTime + timeoutMs, loadDeadline - DEADLINE_MARGIN_MS);
    const hasContent = isStatic || textLength >= MIN_CONTENT_LENGTH;
    return !activity.isRedirecting() && (isIdle || (hasTimedOut && hasContent));
  });
}

/** Resolves when the markup is parsed, or a stalled script blocks the parser after nearly all of the text. */
async function waitForMarkup(): Promise<void> {
  const isParsed = (): boolean => document.readyState !== 'loading';
  await waitUntil(() => isParsed() || performance.timing.responseEnd > 0);
  await waitUntil(isParsed, BLOCKED_PARSER_TIMEOUT_MS);
  if (isParsed()) {
    return;
  }
  let expectedLength = Infinity;
  // On failure the length stays unknown, and only the parser can end the wait.
  fetchSourceDocument().then(
    source => {
      expectedLength = getMarkupTextLength(source) * 0.98;
    },
    () => undefined,
  );
  await waitUntil(
    () => isParsed() || getMarkupTextLength(document) >= expectedLength,
  );
}

async function fetchSourceDocument(): Promise<Document> {
  const response = await fetch(location.href, { cache: 'force-cache' });
  if (!response.ok) {
    throw new Error(`The page's source returned status ${response.status}`);
  }
  const html = new TextDecoder(document.characterSet).decode(
    await response.arrayBuffer(),
  );
  return new DOMParser().parseFromString(html, 'text/html');
}

function getMarkupTextLength({ body }: { body: HTMLElement | null }): number {
  let length = body?.textContent?.length ?? 0;
  for (const element of body?.querySelectorAll('script, style, noscript') ??
    []) {
    length -= element.textContent?.length ?? 0;
  }
  return length;
}
