import { useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { describeError } from '../i18n/describeError';
import { createRequiredContext } from '../utils/createRequiredContext';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface ToastOptions {
  /** Adds an Undo button. A rejection is shown as an error. */
  onUndo?(): Promise<unknown>;
}

interface ToastMessage extends ToastOptions {
  message: string;
  isError: boolean;
}

interface Toasts {
  showToast(message: string, options?: ToastOptions): void;
  showError(error: unknown): void;
  hideToast(): void;
}

const [ToastsContext, useToast] =
  createRequiredContext<Toasts>('ToastsContext');
export { useToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const toasts = useMemo<Toasts>(
    () => ({
      showToast: (message, options) =>
        setToast({ ...options, message, isError: false }),
      showError: error =>
        setToast({ message: describeError(error), isError: true }),
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.onUndo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(toasts.hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  function handleUndo(): void {
    toasts.hideToast();
    toast?.onUndo?.().catch(toasts.showError);
  }

  return (
    <ToastsContext value={toasts}>
      {children}
      {toast && (
        <Toast
          message={toast.message}
          isError={toast.isError}
          onUndo={toast.onUndo && handleUndo}
        />
      )}
    </ToastsContext>
  );
}
