import { useEffect, type ReactNode } from 'react';
import { useToast } from '../components/ToastProvider';
import { COLLECTIONS, FEATURES } from '../features';
import { i18n } from '../i18n/i18n';
import { listDatabaseNames } from '../storage/collection';
import { deleteInactiveDatasets } from '../storage/dataset';
import { createStorageHealthStore } from '../storage/stores';
import { useAppStore, useStores } from '../storage/StoresContext';

/** Runs the work that continues whichever screen is open. */
export function BackgroundTasks(): ReactNode {
  useUnreadableRecordReport();
  useInactiveDatasetCleanup();
  return FEATURES.map(
    ({ BackgroundTask }, index) =>
      BackgroundTask && <BackgroundTask key={index} />,
  );
}

function useUnreadableRecordReport(): void {
  const { showToast } = useToast();
  const count = useAppStore(
    createStorageHealthStore,
    state => state.unreadableRecordCount,
  );
  useEffect(() => {
    if (count > 0) {
      showToast(i18n.t('errors.unreadableRecords', { recordCount: count }));
    }
  }, [count, showToast]);
}

/** Deletes what a restore or a wipe replaced, once no screen can write to it. A failure is retried on the next launch. */
function useInactiveDatasetCleanup(): void {
  const { showToast } = useToast();
  const { services } = useStores();
  useEffect(() => {
    deleteInactiveDatasets(services, listDatabaseNames(COLLECTIONS)).catch(() =>
      showToast(i18n.t('backup:cleanupFailed')),
    );
  }, [services, showToast]);
}
