import type { PdfRenderer } from '../../src/services/webTypes';
import { createId } from '../../src/utils/createId';
import { callBrowserRoute } from './browserClient';
import { openPdfDocument } from './pdfJs';
import type { VirtualFileSystem } from './virtualFileSystem';

export function createPdfRenderer(files: VirtualFileSystem): PdfRenderer {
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
