import { Mutex } from 'async-mutex';
import type { Services } from '../../../services/types';
import type { RenderedPdf } from '../../../services/webTypes';
import { ConversionError } from './ConversionError';
import { createRenderRequest } from './printDocument';
import type { PageSnapshot } from './snapshotProtocol';
import { waitWithTimeout } from './waitWithTimeout';

const RENDER_TIMEOUT_MS = 30_000;

type RenderServices = Pick<Services, 'files' | 'pdfRenderer'>;

// The process has one print engine, and the render of a cancelled conversion keeps running in it.
const printEngineMutex = new Mutex();

/** Prints `snapshot` into a temporary file. Rejects as soon as `signal` aborts. */
export function renderSnapshot(
  services: RenderServices,
  snapshot: PageSnapshot,
  signal: AbortSignal,
): Promise<RenderedPdf> {
  const render = printEngineMutex.runExclusive(() =>
    runPrintEngine(services, snapshot, signal),
  );
  // The timeout allows for one cancelled render ahead of this one.
  return waitWithTimeout(render, {
    timeoutMs: 2 * RENDER_TIMEOUT_MS,
    timeoutReason: 'renderFailed',
    signal,
  });
}

async function runPrintEngine(
  { files, pdfRenderer }: RenderServices,
  snapshot: PageSnapshot,
  signal: AbortSignal,
): Promise<RenderedPdf> {
  assertNotAborted(signal);
  const render = pdfRenderer.renderPdf(createRenderRequest(snapshot));
  try {
    const file = await waitWithTimeout(render, {
      timeoutMs: RENDER_TIMEOUT_MS,
      timeoutReason: 'renderFailed',
    });
    // iOS reports success even when it could not write the file.
    const hasContent =
      file.pageCount > 0 && (await files.getFileSize(file.path)) > 0;
    if (!hasContent) {
      throw new ConversionError('renderFailed');
    }
    assertNotAborted(signal);
    return file;
  } catch (error) {
    // Not awaited: a render that timed out may still produce its file, or never settle.
    render.then(file => files.deletePath(file.path)).catch(() => undefined);
    throw error;
  }
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The render was aborted');
  }
}
