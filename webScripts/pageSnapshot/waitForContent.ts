import { getTextLength } from './dom';
import type { PageActivity } from './pageActivity';
import { waitUntil } from './timing';
import { waitForMarkup } from './waitForMarkup';

/** Less text than this, such as "Loading…", is not content while the page is still busy. */
const MIN_CONTENT_LENGTH = 20;
/** With less text than this, a script may yet build the main content, so the waits are longer. */
const LONG_PAGE_LENGTH = 1000;
const IDLE_DURATION_MS = 100;
const SHORT_PAGE_IDLE_DURATION_MS = 1000;
const BUSY_TIMEOUT_MS = 4000;
const SHORT_PAGE_BUSY_TIMEOUT_MS = 10_000;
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
  const deadline = loadDeadline - DEADLINE_MARGIN_MS;
  await waitForMarkup(deadline);
  const startTime = Date.now();
  await waitUntil(() => {
    const textLength = getTextLength(document.body);
    const isShort = textLength < LONG_PAGE_LENGTH;
    const mayBuildContent =
      activity.hasPendingWork() ||
      document.querySelector('script[src]') !== null;
    const timeoutMs =
      isShort && mayBuildContent ? SHORT_PAGE_BUSY_TIMEOUT_MS : BUSY_TIMEOUT_MS;
    const hasTimedOut = Date.now() >= Math.min(startTime + timeoutMs, deadline);
    const hasContent = textLength >= MIN_CONTENT_LENGTH || !mayBuildContent;
    return (
      !activity.isRedirecting() &&
      (isIdle(activity, isShort) || (hasTimedOut && hasContent))
    );
  });
}

function isIdle(activity: PageActivity, isShort: boolean): boolean {
  const idleDurationMs = isShort
    ? SHORT_PAGE_IDLE_DURATION_MS
    : IDLE_DURATION_MS;
  return (
    document.readyState === 'complete' &&
    !activity.hasPendingWork() &&
    (document.scripts.length === 0 ||
      activity.getIdleDuration() >= idleDurationMs)
  );
}
