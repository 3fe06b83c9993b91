import { useEffect, type ReactNode } from 'react';
import { useToast } from '../components/ToastProvider';
import { FEATURES } from '../features';
import { i18n } from '../i18n/i18n';
import { createStorageHealthStore } from '../storage/stores';
import { useAppStore } from '../storage/StoresContext';

/** Runs the work that continues whichever screen is open. */
export function BackgroundTasks(): ReactNode {
  useUnreadableRecordReport();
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
