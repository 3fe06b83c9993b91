import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { publicationCollection, siteCollection } from './schemas';

export const siteBuilderFeature: FeatureDefinition = {
  screens: {
    SiteList: () => require('./screens/SiteListScreen').SiteListScreen,
    SiteEditor: () => require('./screens/SiteEditorScreen').SiteEditorScreen,
    SitePreview: () => require('./screens/SitePreviewScreen').SitePreviewScreen,
    SitePages: () => require('./screens/SitePagesScreen').SitePagesScreen,
    SiteDesign: () => require('./screens/SiteDesignScreen').SiteDesignScreen,
    SiteChatbot: () => require('./screens/ChatbotScreen').ChatbotScreen,
    SiteChatbotTest: () =>
      require('./screens/ChatbotTestScreen').ChatbotTestScreen,
    SitePublish: () => require('./screens/SitePublishScreen').SitePublishScreen,
  },
  collections: [siteCollection, publicationCollection],
  tile: {
    icon: 'browsers-outline',
    tone: 'work',
    getLabel: () => i18n.t('siteBuilder:title'),
    openTool: navigation => navigation.navigate('SiteList'),
  },
  listServerResources: stores =>
    require('./serverResources').listServerResources(stores),
  findSearchResults: (query, stores) =>
    require('./search').findSearchResults(query, stores),
};
