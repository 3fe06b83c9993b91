import type { PdfRenderRequest } from '../../src/services/webTypes';
import type { FakeFileSystem } from './fakeFileSystem';

/** Reports 3 pages for every document and, like Android, rejects a concurrent call. */
export function createFakePdfRenderer(files: FakeFileSystem) {
  const requests: PdfRenderRequest[] = [];
  let resumeSignal: Promise<void> | undefined;
  let isRendering = false;

  return {
    requests,
    async renderPdf(request: PdfRenderRequest) {
      if (isRendering) {
        throw new Error('Another render is in progress');
      }
      const path = `${files.cacheDirectory}/render-${requests.push(request)}.pdf`;
      isRendering = true;
      await resumeSignal;
      isRendering = false;
      await files.writeFile(path, '%PDF-1.4', 'utf8');
      return { path, pageCount: 3 };
    },
    /** Blocks rendering until the returned function is called. */
    pauseRendering() {
      let resumeRendering = () => {};
      resumeSignal = new Promise(resolve => {
        resumeRendering = resolve;
      });
      return resumeRendering;
    },
  };
}
