import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { BRAND_COLORS } from '../../theme/brandColors';
import { createId } from '../../utils/createId';
import { webAddressSchema } from '../../utils/webAddress';
import type { SiteProject } from '../siteBuilder';
import { packageIdSchema, suggestPackageId } from './packageId';
import { appNameSchema, type AppProject } from './schemas';

/** Holds both sources, so that switching between them loses no input. */
export interface AppFormValues {
  name: string;
  sourceType: AppProject['sourceType'];
  siteId: string;
  url: string;
  /** Absent until the project exists. */
  packageId?: string;
}

export function createAppFormSchema(
  sites: SiteProject[],
): z.ZodType<AppFormValues, AppFormValues> {
  const baseSchema = z.object({
    name: appNameSchema,
    siteId: z.string(),
    url: z.string(),
    packageId: packageIdSchema.optional(),
  });
  const siteIdSchema = z
    .string()
    .refine(siteId => sites.some(({ id }) => id === siteId), {
      error: () => i18n.t('appBuilder:source.siteRequired'),
    });
  return z.discriminatedUnion('sourceType', [
    baseSchema.extend({ sourceType: z.literal('site'), siteId: siteIdSchema }),
    baseSchema.extend({ sourceType: z.literal('url'), url: webAddressSchema }),
  ]);
}

export function getAppFormValues({
  name,
  sourceType,
  sourceRef,
  packageId,
}: AppProject): AppFormValues {
  return {
    name,
    sourceType,
    siteId: sourceType === 'site' ? sourceRef : '',
    url: sourceType === 'url' ? sourceRef : '',
    packageId,
  };
}

/** Returns `app` with each valid value applied. An invalid value leaves its field unchanged. */
export function applyAppFormValues(
  app: AppProject,
  values: AppFormValues,
): AppProject {
  const { sourceType, siteId, url } = values;
  const sourceRef =
    sourceType === 'site' ? siteId : webAddressSchema.safeParse(url).data;
  return {
    ...app,
    ...(sourceRef ? { sourceType, sourceRef } : {}),
    name: appNameSchema.safeParse(values.name).data ?? app.name,
    packageId:
      packageIdSchema.safeParse(values.packageId).data ?? app.packageId,
  };
}

/** Requires validated values. The package ID is derived here only, so a rename never changes it. */
export function createAppProject(
  { name, sourceType, siteId, url }: AppFormValues,
  sites: SiteProject[],
  otherApps: AppProject[],
): AppProject {
  const id = createId();
  const site =
    sourceType === 'site'
      ? sites.find(candidate => candidate.id === siteId)
      : undefined;
  return {
    id,
    name,
    iconUri: null,
    iconAspectRatio: 1,
    colour: site?.accentColor ?? BRAND_COLORS.blue,
    sourceType,
    sourceRef: site?.id ?? url,
    packageId: suggestPackageId(
      { id, name, url: site ? null : url },
      otherApps.map(app => app.packageId),
    ),
  };
}
