import type { PdfRenderer } from '../../src/services/webTypes';
import { createId } from '../../src/utils/createId';
import { callBrowserRoute } from './browserClient';
import { downloadPdfJs, openPdfDocument } from './pdfJs';
import type { VirtualFileSystem } from './virtualFileSystem';

export function createPdfRenderer(files: VirtualFileSystem): PdfRenderer {
  // Started now so that the viewer opens offline. `openPdfDocument` reports a failure.
  downloadPdfJs().catch(() => undefined);

  return {
    async renderPdf(request) {
      const response = await callBrowserRoute('print', request);
      const bytes = new Uint8Array(await response.arrayBuffer());
      const pdf = await openPdfDocument(bytes);
      const pageCount = pdf.numPages;
      await pdf.destroy();
      const path = `${files.cacheDirectory}/${createId()}.pdf`;
      await files.writeBytes(path, bytes);
      return { path, pageCount };
    },
  };
}
