import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { Touchable } from '../../../components/Touchable';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { sortNewestFirst } from '../../../utils/sortNewestFirst';
import { createHistoryStore } from '../historyStore';
import type { Translation } from '../schemas';
import { TranslationSummary } from './TranslationSummary';

const RECENT_TRANSLATION_COUNT = 3;

export function RecentTranslations({
  onOpen,
}: {
  onOpen(translation: Translation): void;
}): ReactNode {
  const { t } = useTranslation('translate');
  const { status } = useLoadState(createHistoryStore);
  const logs = useAppStore(createHistoryStore, state => state.records);
  const recentLogs = useMemo(
    () => sortNewestFirst(logs).slice(0, RECENT_TRANSLATION_COUNT),
    [logs],
  );
  if (recentLogs.length === 0) {
    return status === 'ready' && <EmptyHistoryState />;
  }
  return (
    <SettingsGroup title={t('history.recent')}>
      {recentLogs.map(log => (
        <Touchable key={log.id} onPress={() => onOpen(log)}>
          <TranslationSummary log={log} />
        </Touchable>
      ))}
    </SettingsGroup>
  );
}

export function EmptyHistoryState(): ReactNode {
  const { t } = useTranslation('translate');
  return (
    <EmptyState
      icon="language-outline"
      title={t('history.emptyTitle')}
      description={t('history.emptyDescription')}
    />
  );
}
