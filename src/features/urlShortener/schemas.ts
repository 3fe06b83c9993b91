import { z } from 'zod';
import { defineCollection } from '../../storage/collection';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const shortLinkSchema = z.object({
  id: z.uuid(),
  longUrl: httpUrlSchema,
  shortUrl: httpUrlSchema,
  createdAt: z.iso.datetime(),
});
export type ShortLink = z.infer<typeof shortLinkSchema>;
export type LinkUrls = Pick<ShortLink, 'longUrl' | 'shortUrl'>;

export const shortLinkCollection = defineCollection({
  databaseName: 'urlShortener',
  name: 'shortLink',
  schema: shortLinkSchema,
});
