const MAX_STARTUP_TIMER_DELAY_MS = 3000;
const MAX_REFRESH_DELAY_SECONDS = 5;

export interface PageActivity {
  /** Whether a request, or a timer set while the page loaded, may still add content. */
  hasPendingWork(): boolean;
  /** Milliseconds since nodes or text last changed, or a request ended. */
  getIdleDuration(): number;
  /** Whether another document is about to replace this one. */
  isRedirecting(): boolean;
}

/** The part of the Navigation API that is used here. Older WebViews lack it. */
interface NavigationApi {
  addEventListener(
    type: 'navigate',
    listener: (event: {
      destination: { url: string; sameDocument: boolean };
    }) => void,
  ): void;
}

export function monitorPageActivity(): PageActivity {
  let lastActivityTime = Date.now();
  let pendingRequestCount = 0;
  let hasStartedNavigation = false;

  new MutationObserver(() => {
    lastActivityTime = Date.now();
  }).observe(document, { subtree: true, childList: true, characterData: true });

  observeRequests(countChange => {
    pendingRequestCount += countChange;
    lastActivityTime = Date.now();
  });

  const startupTimerDeadlines = observeStartupTimers();

  const { navigation } = window as { navigation?: NavigationApi };
  navigation?.addEventListener('navigate', ({ destination }) => {
    hasStartedNavigation ||=
      !destination.sameDocument && /^https?:/.test(destination.url);
  });

  return {
    hasPendingWork: () =>
      pendingRequestCount > 0 ||
      [...startupTimerDeadlines.values()].some(
        deadline => Date.now() <= deadline,
      ),
    getIdleDuration: () => Date.now() - lastActivityTime,
    isRedirecting: () => hasStartedNavigation || hasRefreshRedirect(),
  };
}

function hasRefreshRedirect(): boolean {
  const meta = document.querySelector<HTMLMetaElement>(
    'meta[http-equiv="refresh" i]',
  );
  const match = meta?.content.match(/^\s*([\d.]+)\s*[;,]\s*\S/);
  return match ? Number(match[1]) <= MAX_REFRESH_DELAY_SECONDS : false;
}

function observeRequests(onCountChange: (countChange: 1 | -1) => void): void {
  const handleEnd = (): void => onCountChange(-1);

  const originalFetch = window.fetch.bind(window);
  window.fetch = (...args) => {
    onCountChange(1);
    const responsePromise = originalFetch(...args);
    // `fetch` resolves at the headers, and on a slow connection the body arrives much later.
    responsePromise
      .then(response => response.clone().arrayBuffer())
      .then(handleEnd, handleEnd);
    return responsePromise;
  };

  const originalSend = XMLHttpRequest.prototype.send;
  XMLHttpRequest.prototype.send = function (body) {
    onCountChange(1);
    this.addEventListener('loadend', handleEnd, { once: true });
    originalSend.call(this, body);
  };
}

/** Returns the deadline, by ID, of each short timer that the page sets while it loads and does not clear. */
function observeStartupTimers(): Map<number | undefined, number> {
  const deadlines = new Map<number | undefined, number>();

  const originalSetTimeout = window.setTimeout.bind(window);
  window.setTimeout = (handler, timeout, ...args) => {
    const timerId = originalSetTimeout(handler, timeout, ...args);
    const delayMs = Number(timeout ?? 0);
    if (
      performance.timing.loadEventEnd === 0 &&
      delayMs <= MAX_STARTUP_TIMER_DELAY_MS
    ) {
      deadlines.set(timerId, Date.now() + delayMs);
    }
    return timerId;
  };

  const originalClearTimeout = window.clearTimeout.bind(window);
  window.clearTimeout = timerId => {
    deadlines.delete(timerId);
    originalClearTimeout(timerId);
  };
  return deadlines;
}
