import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore, useStores } from '../../../storage/StoresContext';
import { shareCsv } from '../../../utils/csv';
import { pickTextFile } from '../../../utils/textFiles';
import { getAttemptStoreFactory } from '../attemptStore';
import { formatScore, getCandidateLabel } from '../formatters';
import { importResult } from '../importResult';
import { createResultRows } from '../results';
import type { Attempt } from '../schemas';
import { useTest } from './useRecords';

interface ResultActions {
  importFile(): Promise<void>;
  exportCsv(): Promise<void>;
  deleteResult(attempt: Attempt): Promise<void>;
}

export function useResultActions(testId: string): ResultActions {
  const { t } = useTranslation('cbt');
  const stores = useStores();
  const { showToast } = useToast();
  const test = useTest(testId);
  const { attempts, saveAttempt, deleteAttempt } = useAppStore(
    getAttemptStoreFactory(testId),
    state => state,
  );

  const importAction = useAsyncAction(async () => {
    const file = await pickTextFile(stores.services);
    if (file !== null) {
      const attempt = await importResult(stores, testId, file.text);
      showToast(
        t('results.imported', {
          name: getCandidateLabel(attempt),
          score: formatScore(attempt.score),
        }),
      );
    }
  });

  const exportAction = useAsyncAction(() =>
    shareCsv(
      stores.services,
      t('results.fileTitle', { title: test?.title }),
      createResultRows(attempts),
    ),
  );

  const deleteAction = useAsyncAction(async (attempt: Attempt) => {
    await deleteAttempt(attempt.id);
    showToast(t('results.deleted'), { onUndo: () => saveAttempt(attempt) });
  });

  return {
    importFile: importAction.run,
    exportCsv: exportAction.run,
    deleteResult: deleteAction.run,
  };
}
