import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '../../../storage/StoresContext';
import type { Session } from '../schemas';
import { createSessionStore } from '../sessionStore';
import { getRemainingSeconds } from '../timer';

const TICK_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 5000;

/** Returns the seconds left in a timed `session`, and calls `onExpire` once when they reach 0. */
export function useCountdown(session: Session, onExpire: () => void): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds(session),
  );
  const handleTick = useEffectEvent(() =>
    setRemainingSeconds(getRemainingSeconds(session)),
  );
  const handleExpire = useEffectEvent(onExpire);
  const isExpired = remainingSeconds === 0;
  useTimerCheckpoints(session.testId);

  useEffect(() => {
    if (isExpired) {
      handleExpire();
      return undefined;
    }
    const interval = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isExpired]);

  return remainingSeconds;
}

/** Stores the elapsed time regularly, so that restarting the phone with its clock turned back does not regain it. */
function useTimerCheckpoints(testId: string): void {
  const updateSession = useAppStore(
    createSessionStore,
    state => state.updateSession,
  );
  useEffect(() => {
    function saveCheckpoint(): void {
      // The timer keeps running from the previous checkpoint when this write fails.
      updateSession(testId).catch(() => undefined);
    }
    const interval = setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', saveCheckpoint);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [testId, updateSession]);
}
