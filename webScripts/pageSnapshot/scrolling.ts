import { isScrollContainer, listElements } from './dom';
import type { PageActivity } from './pageActivity';
import { waitForFrame, waitUntil } from './timing';

/** These two end a feed that scrolls without end. */
const MAX_SCREEN_COUNT = 100;
const SCROLL_TIMEOUT_MS = 8000;
const IDLE_DURATION_MS = 100;
const IDLE_TIMEOUT_MS = 2000;

/** Scrolls to the end and back, so that scripts load what they defer until it is visible. */
export async function scrollThroughPage(activity: PageActivity): Promise<void> {
  if (document.scripts.length === 0) {
    return;
  }
  const deadline = Date.now() + SCROLL_TIMEOUT_MS;
  const panes = listElements(document.body).filter(
    element =>
      isScrollContainer(element) && element.clientHeight > innerHeight / 2,
  );
  const scrollers = [document.scrollingElement ?? document.body, ...panes];
  for (const scroller of scrollers) {
    await scrollToEnd(scroller, deadline);
  }
  await waitUntil(
    () =>
      !activity.hasPendingWork() &&
      activity.getIdleDuration() >= IDLE_DURATION_MS,
    IDLE_TIMEOUT_MS,
  );
  scrollers.forEach(scroller =>
    scroller.scrollTo({ top: 0, behavior: 'instant' }),
  );
  await waitForFrame();
}

async function scrollToEnd(scroller: Element, deadline: number): Promise<void> {
  for (let screenIndex = 1; screenIndex <= MAX_SCREEN_COUNT; screenIndex++) {
    const top = screenIndex * scroller.clientHeight;
    if (top >= scroller.scrollHeight || Date.now() > deadline) {
      return;
    }
    scroller.scrollTo({ top, behavior: 'instant' });
    await waitForFrame();
  }
}
