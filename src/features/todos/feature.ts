import type { FeatureDefinition } from '../featureDefinition';

export const todosFeature: FeatureDefinition = { screens: {}, collections: [] };
