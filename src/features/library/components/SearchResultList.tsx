import {
  memo,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoResultsState } from '../../../components/NoResultsState';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { GUTTER } from '../../../theme/layout';
import { TRANSLATION_NAMES } from '../content/passages';
import type { CompletedSearch } from '../hooks/useSearch';
import { joinDetails } from '../labels';
import { findShortcuts } from '../search/shortcuts';
import { SearchResultRow } from './SearchResultRow';
import { ShortcutCard } from './ShortcutCard';

/** The list lays out every row that it is given, and a common word has over 20,000 matches. */
const PAGE_SIZE = 100;
const MAX_SHORTCUT_COUNT = 4;

interface SearchResultListProps {
  search: CompletedSearch;
  header: ReactElement;
}

/** Memoised, so that typing does not render the previous results again. Mount a new one for each `search`. */
export const SearchResultList = memo(function SearchResultList({
  search,
  header,
}: SearchResultListProps): ReactNode {
  const { t } = useTranslation('library');
  const { request, edition, matches } = search;
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const rows = useMemo(() => matches.slice(0, rowCount), [matches, rowCount]);
  const shortcuts = findShortcuts(request).slice(0, MAX_SHORTCUT_COUNT);
  const summary = joinDetails(
    t('search.resultCount', { count: matches.length }),
    TRANSLATION_NAMES[edition],
  );
  return (
    <ScreenList
      data={rows}
      keyboardDismissMode="on-drag"
      onEndReached={() => setRowCount(rows.length + PAGE_SIZE)}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          {header}
          {shortcuts.map(shortcut => (
            <Column key={shortcut.title} style={styles.shortcut}>
              <ShortcutCard {...shortcut} />
            </Column>
          ))}
          {matches.length > 0 && <SectionHeading isInList title={summary} />}
        </>
      }
      ListEmptyComponent={
        shortcuts.length === 0 ? <NoResultsState query={request.query} /> : null
      }
      renderItem={({ item }) => (
        <SearchResultRow location={item} outcome={search} />
      )}
    />
  );
});

const styles = StyleSheet.create({
  shortcut: { paddingTop: 10, paddingHorizontal: GUTTER },
});
