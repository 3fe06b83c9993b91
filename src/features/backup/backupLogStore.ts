import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createLoadingSlice,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { backupLogCollection } from './schemas';

const LOG_KEY = 'last';

interface BackupLogState extends LoadingSlice {
  lastBackupAt: string | null;
  recordBackup(createdAt: string): Promise<void>;
}

export function createBackupLogStore({
  records,
}: Stores): StoreApi<BackupLogState> {
  return createStore<BackupLogState>(setState => ({
    ...createLoadingSlice(setState, async () => {
      const entry = await records.getRecord(backupLogCollection, LOG_KEY);
      setState({ lastBackupAt: entry?.createdAt ?? null });
    }),
    lastBackupAt: null,
    async recordBackup(createdAt) {
      await records.saveRecord(backupLogCollection, LOG_KEY, { createdAt });
      setState({ lastBackupAt: createdAt });
    },
  }));
}
