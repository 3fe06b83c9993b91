import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

export interface ToolRequest<Input, Result> {
  /** Does nothing while a request is pending, so a double tap sends once. */
  sendRequest(input: Input): void;
  /** Aborts a pending request, and clears `result` and `error`. */
  resetRequest(): void;
  result: Result | undefined;
  error: Error | null;
  isPending: boolean;
}

/** The state of the one request whose outcome an online tool's screen shows. Unmounting aborts it. */
export function useToolRequest<Input, Result>(
  fetchResult: (input: Input, signal: AbortSignal) => Promise<Result>,
): ToolRequest<Input, Result> {
  const pendingController = useRef<AbortController | null>(null);
  const mutation = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) =>
      fetchResult(input, signal),
  });

  useEffect(() => () => pendingController.current?.abort(), []);

  function clearPendingController(): void {
    pendingController.current = null;
  }

  return {
    sendRequest(input) {
      if (pendingController.current === null) {
        pendingController.current = new AbortController();
        mutation.mutate(
          { input, signal: pendingController.current.signal },
          { onSettled: clearPendingController },
        );
      }
    },
    resetRequest() {
      mutation.reset();
      pendingController.current?.abort();
      clearPendingController();
    },
    result: mutation.data,
    error: mutation.error,
    isPending: mutation.isPending,
  };
}
