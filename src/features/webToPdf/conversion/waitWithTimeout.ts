import { ConversionError, type FailureReason } from './ConversionError';

interface WaitOptions {
  timeoutMs: number;
  timeoutReason: FailureReason;
  signal?: AbortSignal;
}

/** Settles as `operation` does, or rejects as soon as the timeout expires or `signal` aborts. */
export function waitWithTimeout<Result>(
  operation: Promise<Result>,
  { timeoutMs, timeoutReason, signal }: WaitOptions,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Result>((resolve, reject) => {
    function handleAbort(): void {
      reject(new Error('The conversion was aborted'));
    }
    timer = setTimeout(
      () => reject(new ConversionError(timeoutReason)),
      timeoutMs,
    );
    signal?.addEventListener('abort', handleAbort);
    if (signal?.aborted) {
      handleAbort();
    }
    operation.then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}
