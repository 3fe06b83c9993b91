import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import {
  bookmarkCollection,
  positionCollection,
  preferencesCollection,
} from './schemas';

export const libraryFeature: FeatureDefinition = {
  screens: {
    Library: () => require('./screens/LibraryScreen').LibraryScreen,
    LibraryBook: () => require('./screens/BookScreen').BookScreen,
    LibraryReader: () => require('./screens/ReaderScreen').ReaderScreen,
    LibrarySearch: () =>
      require('./screens/LibrarySearchScreen').LibrarySearchScreen,
    LibraryBookmarks: () =>
      require('./screens/BookmarksScreen').BookmarksScreen,
  },
  collections: [bookmarkCollection, positionCollection, preferencesCollection],
  tile: {
    icon: 'library-outline',
    tone: 'learning',
    getLabel: () => i18n.t('library:title'),
    openTool: navigation => navigation.navigate('Library'),
  },
  findSearchResults: (query, stores) =>
    require('./search/homeSearch').findSearchResults(query, stores),
};
