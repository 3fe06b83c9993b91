import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { useLoadState } from '../../../storage/StoresContext';
import { GUTTER } from '../../../theme/layout';
import { sortNewestFirst } from '../../../utils/sortNewestFirst';
import { BookmarkCard } from '../components/BookmarkCard';
import {
  CollectionChips,
  type CollectionFilter,
} from '../components/CollectionChips';
import { PassageSheet } from '../components/PassageSheet';
import { getBook } from '../content/catalog';
import { COLLECTION_IDS } from '../content/contentTypes';
import { isKnownLocation } from '../content/locations';
import { useBookmarks } from '../hooks/useBookmarks';
import type { Bookmark } from '../schemas';
import { createLibraryStore } from '../stores';

function filterBookmarks(
  bookmarks: Bookmark[],
  filter: CollectionFilter,
): Bookmark[] {
  return bookmarks
    .filter(isKnownLocation)
    .filter(
      ({ bookId }) => filter === 'all' || getBook(bookId).collection === filter,
    );
}

export function BookmarksScreen(): ReactNode {
  const { t } = useTranslation('library');
  const bookmarks = useBookmarks();
  const [filter, setFilter] = useState<CollectionFilter>('all');
  const [selectedBookmark, setSelectedBookmark] = useState<Bookmark | null>(
    null,
  );
  const rows = useMemo(
    () => sortNewestFirst(filterBookmarks(bookmarks, filter)),
    [bookmarks, filter],
  );
  return (
    <Screen
      title={t('bookmarks.title')}
      loadState={useLoadState(createLibraryStore)}
      avoidsKeyboard={false}
    >
      <ScreenList
        data={rows}
        gutter={GUTTER}
        keyExtractor={bookmark => bookmark.id}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          bookmarks.length > 0 ? (
            <CollectionChips
              values={['all', ...COLLECTION_IDS]}
              selectedValue={filter}
              onChange={setFilter}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="bookmark-outline"
            title={t('bookmarks.emptyTitle')}
            description={t('bookmarks.emptyDescription')}
          />
        }
        renderItem={({ item }) => (
          <BookmarkCard
            bookmark={item}
            onOpenOptions={() => setSelectedBookmark(item)}
          />
        )}
      />
      {selectedBookmark && (
        <PassageSheet
          location={selectedBookmark}
          onClose={() => setSelectedBookmark(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 10 } });
