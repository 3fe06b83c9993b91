/** The contract between the app and webScripts/pageSnapshot, which imports only its types. */
import { z } from 'zod';

export const pdfLayoutSchema = z.enum(['page', 'reader']);
export type PdfLayout = z.infer<typeof pdfLayoutSchema>;

export interface SnapshotOptions {
  /** Prefixes each message. Android also delivers messages from the page's frames, which lack it. */
  token: string;
  layout: PdfLayout;
  /** The epoch time, in milliseconds, by which the app must receive `loaded`. */
  loadDeadline: number;
  /** The media types that count as a web page. */
  mediaTypes: string[];
}

const snapshotDetailsSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  title: z.string(),
  /** `page` when Reader was requested and the page has no article. */
  layout: pdfLayoutSchema,
  isQuirksMode: z.boolean(),
  missingImageCount: z.int().nonnegative(),
});
export type PageSnapshot = z.infer<typeof snapshotDetailsSchema> & {
  html: string;
};

export const snapshotMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('loaded') }),
  z.object({ type: z.literal('chunk'), index: z.int(), text: z.string() }),
  z.object({
    type: z.literal('complete'),
    chunkCount: z.int().positive(),
    details: snapshotDetailsSchema,
  }),
  z.object({
    type: z.literal('failed'),
    reason: z.enum(['notWebPage', 'emptyPage', 'renderFailed']),
  }),
]);
export type SnapshotMessage = z.infer<typeof snapshotMessageSchema>;
