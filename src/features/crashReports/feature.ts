import type { FeatureDefinition } from '../featureDefinition';
import { CrashReportTask } from './CrashReportTask';
import { crashReportCollection } from './schemas';

export const crashReportsFeature: FeatureDefinition = {
  screens: {},
  collections: [crashReportCollection],
  BackgroundTask: CrashReportTask,
};
