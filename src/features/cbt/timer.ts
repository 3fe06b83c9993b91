import type { Session, Timer } from './schemas';

// React Native provides this global, counted from system boot, but does not declare its type.
declare const performance: { now(): number };

const MILLISECONDS_PER_MINUTE = 60_000;

type TimedSession = Pick<Session, 'timer' | 'timeLimitMin'>;

export function startTimer(elapsedMs = 0): Timer {
  return {
    elapsedMs,
    wallClockMs: Date.now(),
    monotonicClockMs: Math.floor(performance.now()),
  };
}

/**
 * Adds the time since `timer` was last measured, by whichever clock advanced more.
 * The user can turn the wall clock back, and the monotonic clock stops in deep
 * sleep and restarts with the phone, so either alone can count too little.
 */
export function advanceTimer(timer: Timer): Timer {
  const now = startTimer();
  const intervalMs = Math.max(
    0,
    now.wallClockMs - timer.wallClockMs,
    now.monotonicClockMs - timer.monotonicClockMs,
  );
  return { ...now, elapsedMs: timer.elapsedMs + intervalMs };
}

/** Returns the time used so far, which is at most the time limit. */
export function getElapsedMs(session: TimedSession): number {
  return Math.min(advanceTimer(session.timer).elapsedMs, getLimitMs(session));
}

/** Returns Infinity for a session with no time limit. */
export function getRemainingSeconds(session: TimedSession): number {
  return Math.ceil((getLimitMs(session) - getElapsedMs(session)) / 1000);
}

export function hasExpired(session: TimedSession): boolean {
  return getRemainingSeconds(session) === 0;
}

function getLimitMs({ timeLimitMin }: TimedSession): number {
  return (timeLimitMin ?? Infinity) * MILLISECONDS_PER_MINUTE;
}
