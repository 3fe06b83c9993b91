import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadFailedState } from '../../components/LoadFailedState';
import { NoResultsState } from '../../components/NoResultsState';
import { Screen } from '../../components/Screen';
import { SearchPill } from '../../components/SearchPill';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useStores } from '../../storage/StoresContext';
import { findSearchSections } from './findSearchSections';
import { SearchResultList } from './SearchResultList';

export function SearchScreen(): ReactNode {
  const { t, i18n } = useTranslation('home');
  const stores = useStores();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(typedQuery.trim());
  const search = useQuery({
    queryKey: ['homeSearch', i18n.language, query],
    queryFn: () => findSearchSections(query, stores),
    // Returning from a result searches again, because its record may have changed.
    enabled: useIsFocused() && query !== '',
    networkMode: 'always',
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });

  function renderEmptyState(): ReactNode {
    if (query === '') {
      return (
        <EmptyState
          icon="search-outline"
          title={t('search.promptTitle')}
          description={t('search.promptDescription')}
        />
      );
    }
    if (search.isError) {
      return <LoadFailedState onRetry={search.refetch} />;
    }
    return search.isPending ? (
      <SkeletonRows />
    ) : (
      <NoResultsState query={query} />
    );
  }

  return (
    <Screen
      title={t('search.title')}
      footer={
        <SearchPill
          autoFocus
          label={t('search.field')}
          query={typedQuery}
          onQueryChange={setTypedQuery}
        />
      }
    >
      <SearchResultList
        key={query}
        sections={(query !== '' && search.data) || []}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
