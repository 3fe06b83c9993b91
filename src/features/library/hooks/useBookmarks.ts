import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore, useStores } from '../../../storage/StoresContext';
import { formatLocation, getLocationId } from '../content/locations';
import type { Bookmark, TextLocation } from '../schemas';
import { createBookmarkStore } from '../stores';

export function useBookmarks(): Bookmark[] {
  return useAppStore(createBookmarkStore, state => state.records);
}

interface BookmarkToggle {
  bookmark: Bookmark | undefined;
  /** Adds the bookmark, or removes it and offers Undo. */
  toggleBookmark(): void;
}

export function useBookmarkToggle(location: TextLocation): BookmarkToggle {
  const { t } = useTranslation('library');
  const { haptics } = useServices();
  const { showToast } = useToast();
  const store = useStores().getStore(createBookmarkStore);
  const id = getLocationId(location);
  const bookmark = useAppStore(createBookmarkStore, state =>
    state.records.find(record => record.id === id),
  );

  const toggleAction = useAsyncAction(async () => {
    const { saveBookmark, saveRecord, deleteRecord } = store.getState();
    haptics.triggerLightImpact();
    if (bookmark) {
      await deleteRecord(id);
      showToast(t('bookmarks.removed'), { onUndo: () => saveRecord(bookmark) });
    } else {
      await saveBookmark(location, '');
      showToast(t('bookmarks.added', { title: formatLocation(location) }));
    }
  });

  return { bookmark, toggleBookmark: toggleAction.run };
}
