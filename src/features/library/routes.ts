import type { CollectionId } from './content/contentTypes';
import type { TextLocation } from './schemas';

export type LibraryRoutes = {
  Library: undefined;
  LibraryBook: { bookId: string };
  /** Highlights the location's verses. Without a verse, it resumes the chapter. */
  LibraryReader: { location: TextLocation };
  LibrarySearch: { collection: CollectionId };
  LibraryBookmarks: undefined;
};
