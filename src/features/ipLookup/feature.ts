import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';

export const ipLookupFeature: FeatureDefinition = {
  screens: {
    IpLookup: () => require('./screens/IpLookupScreen').IpLookupScreen,
  },
  collections: [],
  tile: {
    icon: 'locate-outline',
    tone: 'web',
    needsConnection: true,
    getLabel: () => i18n.t('ipLookup:title'),
    openTool: navigation => navigation.navigate('IpLookup'),
  },
};
