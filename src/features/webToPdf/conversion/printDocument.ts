import type { PdfRenderRequest } from '../../../services/webTypes';
import type { PageSnapshot } from './snapshotProtocol';

const A4_PAPER = { width: 595, height: 842, margin: 28 };
const PIXELS_PER_POINT = 96 / 72;

/** The area of the paper inside its margins, in CSS pixels. */
export const PRINTABLE_SIZE = {
  width: Math.floor((A4_PAPER.width - 2 * A4_PAPER.margin) * PIXELS_PER_POINT),
  height: Math.floor(
    (A4_PAPER.height - 2 * A4_PAPER.margin) * PIXELS_PER_POINT,
  ),
};

// The print engine runs scripts and can read files, and the page controls the snapshot's markup.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src http: https: data:',
  'font-src http: https: data:',
  "style-src http: https: data: 'unsafe-inline'",
].join('; ');

const PRINT_CSS = `
@page { size: auto !important; margin: ${A4_PAPER.margin}pt !important }
html, body {
  height: auto !important; min-height: 0 !important; max-height: none !important;
  overflow: visible !important; -webkit-print-color-adjust: exact;
}
*, ::before, ::after {
  animation-delay: 0s !important; animation-duration: 0s !important;
  transition: none !important; content-visibility: visible !important;
}
img, svg, tr { break-inside: avoid }
h1, h2, h3, h4 { break-after: avoid }
body { overflow-wrap: break-word }
pre, pre code { white-space: pre-wrap !important; overflow-wrap: anywhere !important }`;

export function createRenderRequest({
  html,
  url,
  isQuirksMode,
}: PageSnapshot): PdfRenderRequest {
  const escapedUrl = url.replace(/&/g, '&amp;').replace(/"/g, '&quot;');
  const parts = [
    isQuirksMode ? '' : '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    // iOS ignores `baseUrl`.
    `<base href="${escapedUrl}">`,
    `<style>${PRINT_CSS}</style>`,
    // No policy stops a meta refresh. A link element with the same attributes is inert.
    html.replace(/<meta(?=[\s/])/gi, '<link'),
  ];
  return { html: parts.join(''), baseUrl: url, paper: A4_PAPER };
}
