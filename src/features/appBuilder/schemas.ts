import { z } from 'zod';
import { defineCollection } from '../../storage/collection';
import { storedFileNameSchema } from '../../storage/storedFiles';
import { hexColorSchema } from '../../utils/hexColor';
import { packageIdSchema } from './packageId';

export const SOURCE_TYPES = ['site', 'url'] as const;

export const appNameSchema = z.string().trim().min(1).max(50);

const appProjectSchema = z.object({
  id: z.uuid(),
  name: appNameSchema,
  /** Null selects the default icon. */
  iconUri: storedFileNameSchema.nullable(),
  /** The icon's width divided by its height. */
  iconAspectRatio: z.number().positive(),
  colour: hexColorSchema,
  sourceType: z.enum(SOURCE_TYPES),
  /** A URL, or the ID of a site that may no longer exist. */
  sourceRef: z.string().min(1),
  packageId: packageIdSchema,
});
export type AppProject = z.infer<typeof appProjectSchema>;

export const appCollection = defineCollection({
  databaseName: 'appBuilder',
  name: 'app',
  schema: appProjectSchema,
  listFileNames: app => (app.iconUri ? [app.iconUri] : []),
});
