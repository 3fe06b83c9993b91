import type { FeatureDefinition } from '../featureDefinition';
import { QueryCacheTask } from './resources/QueryCacheTask';
import {
  CREDENTIALS_SECRET_KEY,
  membershipCollection,
  offlineIndexCollection,
  offlinePageCollection,
} from './schemas';

export const membersFeature: FeatureDefinition = {
  screens: {
    MemberAccount: () => require('./screens/AccountScreen').AccountScreen,
    MemberBlockList: () => require('./screens/BlockListScreen').BlockListScreen,
    MemberEditor: () =>
      require('./screens/ProfileEditorScreen').ProfileEditorScreen,
    MemberProfile: () => require('./screens/ProfileScreen').ProfileScreen,
  },
  collections: [
    membershipCollection,
    offlineIndexCollection,
    offlinePageCollection,
  ],
  secretKeys: [CREDENTIALS_SECRET_KEY],
  BackgroundTask: QueryCacheTask,
  listServerResources: stores =>
    require('./membership').listServerResources(stores),
};
