import { callApi } from '../../api/callApi';
import { createSettingsStore } from '../../settings/settingsStore';
import { getLoadedState } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { createId } from '../../utils/createId';
import { createCrashReport } from './crashReport';
import { crashReportCollection } from './schemas';

const MAX_QUEUED_REPORT_COUNT = 20;

/** Stores a report while reporting is on. Never rejects, because its callers are error handlers. */
export async function queueCrashReport(
  stores: Stores,
  error: unknown,
): Promise<void> {
  try {
    const queuedIds = await stores.records.listKeys(crashReportCollection);
    if (
      (await isReportingEnabled(stores)) &&
      queuedIds.length < MAX_QUEUED_REPORT_COUNT
    ) {
      const id = createId();
      await stores.records.saveRecord(
        crashReportCollection,
        id,
        createCrashReport(id, error),
      );
    }
  } catch {
    // A report that cannot be stored is dropped.
  }
}

/** Sends each queued report while reporting is on, and deletes it unsent otherwise. */
export async function flushCrashReports(stores: Stores): Promise<void> {
  const { records, services } = stores;
  const queuedIds = await records.listKeys(crashReportCollection);
  for (const [id, body] of await records.getRecordsByKey(
    crashReportCollection,
    queuedIds,
  )) {
    if (await isReportingEnabled(stores)) {
      await callApi(services.api, 'createCrashReport', { body });
    }
    await records.deleteRecords(crashReportCollection, [id]);
  }
}

async function isReportingEnabled(stores: Stores): Promise<boolean> {
  const { settings } = await getLoadedState(stores, createSettingsStore);
  return settings.isCrashReportingEnabled;
}
