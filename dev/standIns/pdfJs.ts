import type * as PdfJs from 'pdfjs-dist';

/** Defined by pdf.min.mjs, which Metro cannot bundle because it uses `import.meta`. */
declare const pdfjsLib: typeof PdfJs;

let scriptUrlsPromise: Promise<[string, string]> | undefined;
let workerPromise: Promise<PdfJs.PDFWorker> | undefined;

async function downloadScript(fileName: string): Promise<string> {
  const response = await fetch(`/pdfjs/${fileName}`);
  return URL.createObjectURL(await response.blob());
}

/** Downloads the library and its worker once, without evaluating them. Returns their blob URLs. */
export function downloadPdfJs(): Promise<[string, string]> {
  return (scriptUrlsPromise ??= Promise.all([
    downloadScript('pdf.min.mjs'),
    downloadScript('pdf.worker.min.mjs'),
  ]));
}

async function startWorker(): Promise<PdfJs.PDFWorker> {
  const [libraryUrl, workerUrl] = await downloadPdfJs();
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
