const POLL_INTERVAL_MS = 25;
const FRAME_TIMEOUT_MS = 500;

// Bound before `monitorPageActivity` wraps it, so that these timers do not count as the page's.
const startTimer = window.setTimeout.bind(window);

/** Resolves when `condition` holds or `timeoutMs` has elapsed. */
export async function waitUntil(
  condition: () => boolean,
  timeoutMs = Infinity,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!condition() && Date.now() < deadline) {
    await waitForPoll();
  }
}

/** Resolves early when the document's `readyState` changes, after the page's own `load` listeners. */
function waitForPoll(): Promise<void> {
  return new Promise(resolve => {
    function handleEnd(): void {
      document.removeEventListener('readystatechange', handleEnd);
      startTimer(resolve);
    }
    document.addEventListener('readystatechange', handleEnd);
    startTimer(handleEnd, POLL_INTERVAL_MS);
  });
}

/** Resolves after the next frame's scroll events and observers. A covered WebView may draw no frames. */
export function waitForFrame(): Promise<void> {
  return new Promise(resolve => {
    requestAnimationFrame(() => startTimer(resolve));
    startTimer(resolve, FRAME_TIMEOUT_MS);
  });
}
