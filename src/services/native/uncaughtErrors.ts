import { waitMilliseconds } from '../../utils/waitMilliseconds';
import type { UncaughtErrors } from '../types';

const LISTENER_TIMEOUT_MS = 1000;

export function createUncaughtErrors(): UncaughtErrors {
  return {
    subscribe(listener) {
      const defaultHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler(async (error, isFatal) => {
        // The default handler ends the process, so it runs after the listener.
        await Promise.race([
          listener(error),
          waitMilliseconds(LISTENER_TIMEOUT_MS),
        ]);
        defaultHandler(error, isFatal);
      });
      return () => ErrorUtils.setGlobalHandler(defaultHandler);
    },
  };
}
