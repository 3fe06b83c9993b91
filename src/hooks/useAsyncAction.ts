import { useRef, useState } from 'react';
import { useToast } from '../components/ToastProvider';

export interface AsyncAction<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
}

/** Wraps a user's action: a call made while one is pending is ignored, and a failure shows a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  // Both taps of a double tap can arrive before `isPending` is rendered.
  const isRunning = useRef(false);

  async function runAction(...args: Arguments): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending };
}
