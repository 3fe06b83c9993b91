import type * as PdfJs from 'pdfjs-dist';

/** Defined by pdf.min.mjs, which Metro cannot bundle because it uses `import.meta`. */
declare const pdfjsLib: typeof PdfJs;

// Downloaded at start-up so that the viewer opens offline, and evaluated on first use.
const scriptUrls = Promise.all([
  downloadScript('pdf.min.mjs'),
  downloadScript('pdf.worker.min.mjs'),
]);
// `openPdfDocument` reports a failed download.
scriptUrls.catch(() => undefined);

let workerPromise: Promise<PdfJs.PDFWorker> | undefined;

async function downloadScript(fileName: string): Promise<string> {
  const response = await fetch(`/pdfjs/${fileName}`);
  return URL.createObjectURL(await response.blob());
}

async function startWorker(): Promise<PdfJs.PDFWorker> {
  const [libraryUrl, workerUrl] = await scriptUrls;
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    Object.assign(script, { type: 'module', src: libraryUrl, onload, onerror });
    document.head.append(script);
  });
  return pdfjsLib.PDFWorker.create({
    port: new Worker(workerUrl, { type: 'module' }),
  });
}

export async function openPdfDocument(
  bytes: Uint8Array,
): Promise<PdfJs.PDFDocumentProxy> {
  const worker = await (workerPromise ??= startWorker());
  // pdf.js detaches the buffer that it receives.
  return pdfjsLib.getDocument({ data: bytes.slice(), worker }).promise;
}
