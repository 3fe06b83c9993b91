import type { UncaughtErrors } from '../../src/services/types';

export function createUncaughtErrors(): UncaughtErrors {
  return {
    subscribe(listener) {
      const handleError = (event: ErrorEvent): void =>
        void listener(event.error);
      addEventListener('error', handleError);
      return () => removeEventListener('error', handleError);
    },
  };
}
