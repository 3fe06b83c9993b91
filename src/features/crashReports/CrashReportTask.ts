import { useEffect } from 'react';
import { useIsOnline } from '../../services/ConnectivityProvider';
import { useSetting } from '../../settings/useSetting';
import { useStores } from '../../storage/StoresContext';
import { flushCrashReports, queueCrashReport } from './crashReportQueue';

/** Queues uncaught errors, and empties the queue at launch, on reconnect and when the setting changes. */
export function CrashReportTask(): null {
  const stores = useStores();
  const isOnline = useIsOnline();
  const isEnabled = useSetting('isCrashReportingEnabled');

  useEffect(
    () =>
      stores.services.uncaughtErrors.subscribe(error =>
        queueCrashReport(stores, error),
      ),
    [stores],
  );

  useEffect(() => {
    if (isOnline || !isEnabled) {
      // Reports that were not sent stay queued for the next attempt.
      flushCrashReports(stores).catch(() => undefined);
    }
  }, [stores, isOnline, isEnabled]);

  return null;
}
