import { i18n } from '../../i18n/i18n';
import type { FeatureDefinition } from '../featureDefinition';
import { pdfCollection } from './schemas';

export const webToPdfFeature: FeatureDefinition = {
  screens: {
    WebToPdf: () => require('./screens/WebToPdfScreen').WebToPdfScreen,
    WebToPdfViewer: () => require('./screens/PdfViewerScreen').PdfViewerScreen,
  },
  collections: [pdfCollection],
  tile: {
    icon: 'document-text-outline',
    tone: 'web',
    needsConnection: true,
    getLabel: () => i18n.t('webToPdf:title'),
    openTool: navigation => navigation.navigate('WebToPdf'),
  },
  findSearchResults: (query, stores) =>
    require('./search').findSearchResults(query, stores),
};
