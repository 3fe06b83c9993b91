import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoResultsState({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('noResults.title', { query: query.trim() })}
      description={t('noResults.description')}
    />
  );
}
