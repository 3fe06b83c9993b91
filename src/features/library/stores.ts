import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createLoadingSlice,
  getLoadedState,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import {
  createRecordListSlice,
  type RecordListSlice,
} from '../../storage/recordListSlice';
import type { Stores } from '../../storage/stores';
import { getLocationId } from './content/locations';
import {
  bookmarkCollection,
  positionCollection,
  PREFERENCES_KEY,
  preferencesCollection,
  preferencesSchema,
} from './schemas';
import type {
  BibleEditionId,
  Bookmark,
  Preferences,
  ReadingPosition,
  TextLocation,
} from './schemas';

interface BookmarkState extends RecordListSlice<Bookmark> {
  /** Bookmarks `location`, or replaces the note of its bookmark. */
  saveBookmark(location: TextLocation, note: string): Promise<void>;
}

export function createBookmarkStore(stores: Stores): StoreApi<BookmarkState> {
  return createStore<BookmarkState>((setState, getState) => ({
    ...createRecordListSlice(
      stores.records,
      bookmarkCollection,
      setState,
      getState,
    ),
    saveBookmark({ bookId, chapter, verse }, note) {
      const id = getLocationId({ bookId, chapter, verse });
      const createdAt =
        getState().records.find(bookmark => bookmark.id === id)?.createdAt ??
        new Date().toISOString();
      return getState().saveRecord({
        id,
        bookId,
        chapter,
        verse,
        note,
        createdAt,
      });
    },
  }));
}

interface PositionState extends RecordListSlice<ReadingPosition> {
  savePosition(location: TextLocation): Promise<void>;
}

export function createPositionStore(stores: Stores): StoreApi<PositionState> {
  return createStore<PositionState>((setState, getState) => ({
    ...createRecordListSlice(
      stores.records,
      positionCollection,
      setState,
      getState,
    ),
    savePosition: ({ bookId, chapter, verse }) =>
      getState().saveRecord({
        id: bookId,
        bookId,
        chapter,
        verse,
        updatedAt: new Date().toISOString(),
      }),
  }));
}

interface LibraryState extends LoadingSlice {
  preferences: Preferences;
  updatePreferences(change: Partial<Preferences>): Promise<void>;
}

/** Holds the preferences. Loading it also loads the bookmarks and positions. */
export function createLibraryStore(stores: Stores): StoreApi<LibraryState> {
  const { records } = stores;
  return createStore<LibraryState>((setState, getState) => ({
    ...createLoadingSlice(setState, async () => {
      const [preferences] = await Promise.all([
        records.getRecord(preferencesCollection, PREFERENCES_KEY),
        getLoadedState(stores, createBookmarkStore),
        getLoadedState(stores, createPositionStore),
      ]);
      if (preferences) {
        setState({ preferences });
      }
    }),
    preferences: preferencesSchema.parse({}),
    async updatePreferences(change) {
      const preferences = { ...getState().preferences, ...change };
      await records.saveRecord(
        preferencesCollection,
        PREFERENCES_KEY,
        preferences,
      );
      setState({ preferences });
    },
  }));
}

/** Returns the Bible translation that the user reads. */
export async function getBibleEdition(stores: Stores): Promise<BibleEditionId> {
  const { preferences } = await getLoadedState(stores, createLibraryStore);
  return preferences.bibleEdition;
}
