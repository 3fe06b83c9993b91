import { z } from 'zod';
import { defineCollection } from '../../storage/collection';
import { storedFileNameSchema } from '../../storage/storedFiles';

export const MAX_TITLE_LENGTH = 200;

export const pdfTitleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);

const pdfDocSchema = z.object({
  id: z.uuid(),
  title: pdfTitleSchema,
  /** The page's URL after redirects. */
  sourceUrl: z.url({ protocol: /^https?$/ }),
  fileUri: storedFileNameSchema,
  /** The page count. */
  pages: z.int().positive(),
  byteCount: z.int().positive(),
  /** The number, from 1, of the page at which the viewer opens. */
  lastPageNumber: z.int().positive(),
  createdAt: z.iso.datetime(),
});
export type PdfDoc = z.infer<typeof pdfDocSchema>;

export const pdfCollection = defineCollection({
  databaseName: 'webToPdf',
  name: 'pdf',
  schema: pdfDocSchema,
  listFileNames: pdf => [pdf.fileUri],
});
