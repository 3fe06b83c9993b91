import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useToast } from '../components/ToastProvider';

const AUTOSAVE_INTERVAL_MS = 300;

interface Autosave {
  /** Runs `save` within 300 ms, in place of any save that has not started. */
  scheduleSave(save: () => Promise<void>): void;
  /** Runs the scheduled save now. Rejects when it fails, and keeps it for the next attempt. */
  flushSave(): Promise<void>;
}

/** Saves an editor as the user types, and also on unmount and when the app leaves the foreground. */
export function useAutosave(): Autosave {
  const { showError } = useToast();
  const pendingSave = useRef<(() => Promise<void>) | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);

  const flushSave = useCallback(async () => {
    clearTimeout(timer.current);
    timer.current = undefined;
    const save = pendingSave.current;
    await save?.();
    if (pendingSave.current === save) {
      pendingSave.current = null;
    }
  }, []);

  const flushInBackground = useCallback(
    () => void flushSave().catch(showError),
    [flushSave, showError],
  );

  const scheduleSave = useCallback(
    (save: () => Promise<void>) => {
      pendingSave.current = save;
      timer.current ??= setTimeout(flushInBackground, AUTOSAVE_INTERVAL_MS);
    },
    [flushInBackground],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushInBackground);
    return () => {
      subscription.remove();
      flushInBackground();
    };
  }, [flushInBackground]);

  return { scheduleSave, flushSave };
}
