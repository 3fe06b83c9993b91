import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import type { RouteProps } from '../../../navigation/routes';
import { useLoadState } from '../../../storage/StoresContext';
import { ChapterPager } from '../components/ChapterPager';
import { ChapterView } from '../components/ChapterView';
import { ReaderOptionsSheet } from '../components/ReaderOptionsSheet';
import { getBook } from '../content/catalog';
import { formatLocation, getLocationId } from '../content/locations';
import { useBookmarkToggle } from '../hooks/useBookmarks';
import { createLibraryStore } from '../stores';

export function ReaderScreen({
  route,
  navigation,
}: RouteProps<'LibraryReader'>): ReactNode {
  const { t } = useTranslation('library');
  const { location } = route.params;
  const { bookId, chapter } = location;
  const { collection } = getBook(bookId);
  const loadState = useLoadState(createLibraryStore);
  const { bookmark, toggleBookmark } = useBookmarkToggle({ bookId, chapter });
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <Screen
      title={
        collection === 'story' || collection === 'speech'
          ? t(`reader.titles.${collection}`)
          : formatLocation({ bookId, chapter })
      }
      loadState={loadState}
      avoidsKeyboard={false}
      actions={[
        {
          icon: 'text-outline',
          label: t('reader.options'),
          onPress: () => setAreOptionsOpen(true),
        },
        {
          icon: bookmark ? 'bookmark' : 'bookmark-outline',
          color: bookmark ? 'learning' : 'text',
          label: t(
            bookmark ? 'bookmarks.removeChapter' : 'bookmarks.addChapter',
          ),
          isDisabled: loadState.status !== 'ready',
          onPress: toggleBookmark,
        },
      ]}
      footer={
        <ChapterPager
          location={location}
          onChange={adjacent => navigation.setParams({ location: adjacent })}
        />
      }
    >
      <ChapterView key={getLocationId(location)} location={location} />
      {areOptionsOpen && (
        <ReaderOptionsSheet
          collection={collection}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
