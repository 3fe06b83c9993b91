import type { FeatureDefinition } from '../featureDefinition';
import { backupLogCollection } from './schemas';

export const backupFeature: FeatureDefinition = {
  screens: {},
  collections: [backupLogCollection],
};
