import { z } from 'zod';
import { getApiSchema } from '../../api/apiSchemas';
import { defineCollection } from '../../storage/collection';

export const crashReportCollection = defineCollection({
  databaseName: 'crashReports',
  name: 'report',
  schema: z.lazy(() => getApiSchema('CrashReportCreate')),
  isDeviceOnly: true,
});
