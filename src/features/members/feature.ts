import type { FeatureDefinition } from '../featureDefinition';

export const membersFeature: FeatureDefinition = {
  screens: {},
  collections: [],
};
