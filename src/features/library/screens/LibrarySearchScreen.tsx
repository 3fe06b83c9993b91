import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Screen } from '../../../components/Screen';
import { SearchPill } from '../../../components/SearchPill';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { RouteProps } from '../../../navigation/routes';
import { useLoadState } from '../../../storage/StoresContext';
import { CollectionChips } from '../components/CollectionChips';
import { GutterView } from '../components/GutterView';
import { SearchHelp } from '../components/SearchHelp';
import { SearchResultList } from '../components/SearchResultList';
import { COLLECTION_IDS, type CollectionId } from '../content/contentTypes';
import { usePreferences } from '../hooks/usePreferences';
import { useSearch } from '../hooks/useSearch';
import { createLibraryStore } from '../stores';

export function LibrarySearchScreen({
  route,
}: RouteProps<'LibrarySearch'>): ReactNode {
  const { t } = useTranslation('library');
  const { contentPadding } = useScreenLayout();
  const { bibleEdition } = usePreferences();
  const [collection, setCollection] = useState(route.params.collection);
  const [query, setQuery] = useState('');
  const search = useSearch({ collection, query: query.trim(), bibleEdition });
  const header = useMemo(
    () => (
      <GutterView>
        <CollectionChips<CollectionId>
          values={COLLECTION_IDS}
          selectedValue={collection}
          onChange={setCollection}
        />
      </GutterView>
    ),
    [collection],
  );
  return (
    <Screen
      title={t('search.title')}
      loadState={useLoadState(createLibraryStore)}
      footer={
        <SearchPill
          autoFocus
          label={t(`search.labels.${collection}`)}
          query={query}
          onQueryChange={setQuery}
        />
      }
    >
      {search ? (
        <SearchResultList
          key={search.request.query}
          search={search}
          header={header}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentPadding}
        >
          {header}
          {query.trim() === '' ? (
            <SearchHelp collection={collection} onSelectQuery={setQuery} />
          ) : (
            <SkeletonRows />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}
