const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns the exponential backoff after `failureCount` consecutive failures. */
export function getRetryDelayMs(failureCount: number): number {
  return failureCount === 0
    ? 0
    : Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
        MAX_RETRY_DELAY_MS,
      );
}
