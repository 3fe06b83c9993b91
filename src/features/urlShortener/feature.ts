import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { shortLinkCollection } from './schemas';

export const urlShortenerFeature: FeatureDefinition = {
  screens: {
    UrlShortener: () =>
      require('./screens/UrlShortenerScreen').UrlShortenerScreen,
  },
  collections: [shortLinkCollection],
  tile: {
    icon: 'link-outline',
    tone: 'web',
    needsConnection: true,
    getLabel: () => i18n.t('urlShortener:title'),
    openTool: navigation => navigation.navigate('UrlShortener'),
  },
};
