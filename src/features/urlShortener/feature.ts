import type { FeatureDefinition } from '../featureDefinition';

export const urlShortenerFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
