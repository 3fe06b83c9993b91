import type { FileSystem } from '../../../services/fileTypes';
import type { Stores } from '../../../storage/stores';
import { createPdfStore } from '../pdfStore';
import { MAX_TITLE_LENGTH, type PdfDoc } from '../schemas';
import { getSiteName } from '../siteName';
import { captureSnapshot, type CaptureRequest } from './captureSnapshot';
import { ConversionError } from './ConversionError';
import { renderSnapshot } from './renderSnapshot';
import type { PageSnapshot } from './snapshotProtocol';

const MIN_FREE_BYTE_COUNT = 10_000_000;

export const CONVERSION_STAGES = [
  'loading',
  'capturing',
  'rendering',
  'saving',
] as const;
export type ConversionStage = (typeof CONVERSION_STAGES)[number];

export interface ConversionResult {
  pdf: PdfDoc;
  /** Reader was requested, and the whole page was saved instead. */
  isArticleMissing: boolean;
  missingImageCount: number;
}

/** Saves a web page as a PDF. A failure, or an abort before `saving`, leaves no file and no record. */
export async function createPdf(
  stores: Stores,
  request: CaptureRequest,
  onStageChange: (stage: ConversionStage) => void,
): Promise<ConversionResult> {
  const { services } = stores;
  onStageChange('loading');
  // Checked first so that a full phone spends no mobile data.
  await assertFreeSpace(services.files);
  const snapshot = await captureSnapshot(services.webResources, request, () =>
    onStageChange('capturing'),
  );

  onStageChange('rendering');
  const file = await renderSnapshot(services, snapshot, request.signal).catch(
    async error => {
      // Neither print engine reports a full disk as such.
      await assertFreeSpace(services.files);
      throw error;
    },
  );

  onStageChange('saving');
  const { addPdf } = stores.getStore(createPdfStore).getState();
  return {
    pdf: await addPdf(file, {
      title: getTitle(snapshot),
      sourceUrl: snapshot.url,
    }),
    isArticleMissing: snapshot.layout !== request.layout,
    missingImageCount: snapshot.missingImageCount,
  };
}

async function assertFreeSpace(files: FileSystem): Promise<void> {
  if ((await files.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
    throw new ConversionError('storageFull');
  }
}

function getTitle({ title, url }: PageSnapshot): string {
  const fullTitle = title.replace(/\s+/g, ' ').trim() || getSiteName(url);
  // Truncation can split a surrogate pair.
  return fullTitle.slice(0, MAX_TITLE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}
