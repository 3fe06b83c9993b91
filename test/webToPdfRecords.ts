import { randomUUID } from 'node:crypto';
import type { PageSnapshot } from '../src/features/webToPdf/conversion/snapshotProtocol';
import type { PdfDoc } from '../src/features/webToPdf/schemas';

export function buildPdf(overrides: Partial<PdfDoc> = {}): PdfDoc {
  return {
    id: randomUUID(),
    title: 'Photosynthesis explained',
    sourceUrl: 'https://www.biology.example/photosynthesis',
    fileUri: `${randomUUID()}.pdf`,
    pages: 12,
    byteCount: 480_000,
    lastPageNumber: 1,
    createdAt: '2025-03-14T12:00:00.000Z',
    ...overrides,
  };
}

export function buildSnapshot(
  overrides: Partial<PageSnapshot> = {},
): PageSnapshot {
  return {
    url: 'https://example.com/water',
    title: 'The water cycle',
    html: '<p>Rain falls.</p>',
    layout: 'page',
    isQuirksMode: false,
    missingImageCount: 0,
    ...overrides,
  };
}
