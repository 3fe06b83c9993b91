import { captureSnapshot } from '../../src/features/webToPdf/conversion/captureSnapshot';
import { createRenderRequest } from '../../src/features/webToPdf/conversion/printDocument';
import type { PdfLayout } from '../../src/features/webToPdf/conversion/snapshotProtocol';
import type { PageLoaderProps } from '../../src/services/webTypes';
import { getContentType, loadPage, printHtml } from '../previewServer/browser';

/** Runs the app's conversion of `url` in Chromium, without the app's screens or storage. */
export async function convertPage(
  url: string,
  layout: PdfLayout = 'page',
): Promise<Uint8Array> {
  const { signal } = new AbortController();
  const snapshot = await captureSnapshot(
    { getContentType },
    { url, layout, signal, openPage },
    () => undefined,
  );
  return printHtml(createRenderRequest(snapshot));
}

function openPage(props: PageLoaderProps): () => void {
  const controller = new AbortController();
  void loadPage(props, controller.signal);
  return () => controller.abort();
}
