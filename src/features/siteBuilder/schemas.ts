import { z } from 'zod';
import { LANGUAGES } from '../../i18n/languages';
import { defineCollection } from '../../storage/collection';
import { storedFileNameSchema } from '../../storage/storedFiles';
import { hexColorSchema } from '../../utils/hexColor';

export const MAX_PAGE_COUNT = 30;
export const MAX_BLOCK_COUNT = 60;
export const MAX_PAIR_COUNT = 200;
export const MAX_QUESTION_LENGTH = 200;
export const BLOCK_TYPES = [
  'heading',
  'text',
  'image',
  'button',
  'chatbot',
] as const;
export const LINK_KINDS = [
  'page',
  'whatsApp',
  'phone',
  'email',
  'url',
] as const;
export const THEME_NAMES = ['fresh', 'classic', 'bold'] as const;

export const siteNameSchema = z.string().trim().min(1).max(80);
export const pageTitleSchema = z.string().trim().min(1).max(60);
export const blockContentSchema = z.string().max(20_000);

const buttonLinkSchema = z.object({
  kind: z.enum(LINK_KINDS),
  /** A page ID, or the text as typed, which is validated when it is rendered. */
  target: z.string(),
});
export type ButtonLink = z.infer<typeof buttonLinkSchema>;

const blockSchema = z.object({
  id: z.uuid(),
  type: z.enum(BLOCK_TYPES),
  /** The text, a button's label or an image's alternative text. */
  content: blockContentSchema,
  imageUri: storedFileNameSchema.nullable(),
  link: buttonLinkSchema.nullable(),
});
export type Block = z.infer<typeof blockSchema>;

const pageSchema = z.object({
  id: z.uuid(),
  title: pageTitleSchema,
  blocks: z.array(blockSchema).max(MAX_BLOCK_COUNT),
});
export type Page = z.infer<typeof pageSchema>;

export const botPairSchema = z.object({
  q: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  a: z.string().trim().min(1).max(2000),
});
export type BotPair = z.infer<typeof botPairSchema>;

const siteProjectSchema = z.object({
  id: z.uuid(),
  name: siteNameSchema,
  /** The first page is the home page. */
  pages: z.array(pageSchema).min(1).max(MAX_PAGE_COUNT),
  botPairs: z.array(botPairSchema).max(MAX_PAIR_COUNT),
  theme: z.enum(THEME_NAMES),
  accentColor: hexColorSchema,
  language: z.enum(LANGUAGES),
  updatedAt: z.iso.datetime(),
});
export type SiteProject = z.infer<typeof siteProjectSchema>;
export type SiteAppearance = Pick<SiteProject, 'theme' | 'accentColor'>;

/** Stored before a first upload, whose response can be lost while the site goes online. */
const unconfirmedPublicationSchema = z.strictObject({
  /** The ID of the project, which may no longer exist. */
  id: z.uuid(),
  siteName: siteNameSchema,
});

const confirmedPublicationSchema = z.object({
  ...unconfirmedPublicationSchema.shape,
  url: z.string().min(1),
  managementToken: z.string().min(1),
  /** The `updatedAt` of the project that was uploaded. */
  projectUpdatedAt: z.iso.datetime(),
  publishedAt: z.iso.datetime(),
});
export type ConfirmedPublication = z.infer<typeof confirmedPublicationSchema>;

const publicationSchema = z.union([
  confirmedPublicationSchema,
  unconfirmedPublicationSchema,
]);
export type Publication = z.infer<typeof publicationSchema>;

export function isConfirmedPublication(
  publication: Publication | undefined,
): publication is ConfirmedPublication {
  return publication !== undefined && 'url' in publication;
}

export function listImageFileNames(blocks: Block[]): string[] {
  return blocks.flatMap(block => block.imageUri ?? []);
}

export const siteCollection = defineCollection({
  databaseName: 'siteBuilder',
  name: 'site',
  schema: siteProjectSchema,
  listFileNames: site =>
    listImageFileNames(site.pages.flatMap(page => page.blocks)),
});

export const publicationCollection = defineCollection({
  databaseName: 'siteBuilder',
  name: 'publication',
  schema: publicationSchema,
  isMergedOnRestore: true,
});
