import type { FeatureDefinition } from '../featureDefinition';

export const forumFeature: FeatureDefinition = { screens: {}, collections: [] };
