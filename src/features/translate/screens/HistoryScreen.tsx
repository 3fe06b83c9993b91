import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '../../../components/IconButton';
import { NoResultsState } from '../../../components/NoResultsState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { SearchPill } from '../../../components/SearchPill';
import { useConfirm } from '../../../components/useConfirm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUndoableDelete } from '../../../hooks/useUndoableDelete';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { HistoryRow } from '../components/HistoryRow';
import { EmptyHistoryState } from '../components/RecentTranslations';
import { TranslationSheet } from '../components/TranslationSheet';
import { createHistoryStore, findTranslations } from '../historyStore';
import type { TranslationLog } from '../schemas';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation(['translate', 'common']);
  const loadState = useLoadState(createHistoryStore);
  const history = useAppStore(createHistoryStore, state => state);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const logs = useMemo(
    () => findTranslations(history.records, deferredQuery),
    [history.records, deferredQuery],
  );
  const [openLog, setOpenLog] = useState<TranslationLog | null>(null);
  const deleteLog = useUndoableDelete(history, t('history.deleted'));
  const clearButton = useClearButton();
  const hasLogs = history.records.length > 0;
  return (
    <Screen
      title={t('common:history')}
      loadState={loadState}
      actions={hasLogs ? [clearButton] : []}
      footer={
        hasLogs && (
          <SearchPill
            label={t('history.search')}
            query={query}
            onQueryChange={setQuery}
          />
        )
      }
    >
      <ScreenList
        data={logs}
        keyExtractor={log => log.id}
        renderItem={({ item }) => (
          <HistoryRow
            key={item.id}
            log={item}
            onPress={() => setOpenLog(item)}
            onDelete={() => deleteLog(item)}
          />
        )}
        ListEmptyComponent={
          hasLogs ? (
            <NoResultsState query={deferredQuery} />
          ) : (
            <EmptyHistoryState />
          )
        }
      />
      {openLog && (
        <TranslationSheet
          log={openLog}
          onDelete={() => deleteLog(openLog)}
          onClose={() => setOpenLog(null)}
        />
      )}
    </Screen>
  );
}

function useClearButton(): IconButtonProps {
  const { t } = useTranslation('translate');
  const requestConfirmation = useConfirm();
  const clearHistory = useAppStore(
    createHistoryStore,
    state => state.clearHistory,
  );
  const clearAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await clearHistory();
    }
  });
  return {
    icon: 'trash-outline',
    label: t('clear.action'),
    onPress: clearAction.run,
  };
}
