import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readPdfContent } from '../../dev/sampleSite/pdfContent';
import { startSampleSite } from '../../dev/sampleSite/server';
import { test as appTest, getButton, getTextbox } from './fixtures';

const CONVERSION_TIMEOUT_MS = 60_000;

export const test = appTest.extend<{ siteOrigin: string }>({
  // Playwright requires the first parameter to be a destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  siteOrigin: async ({}, runTest) => {
    const site = await startSampleSite();
    await runTest(site.origin);
    site.stop();
  },
});

export async function submitAddress(page: Page, address: string) {
  await getTextbox(page, 'Web address').fill(address);
  await getButton(page, 'Create PDF').click();
}

export function waitForDrawnPage(page: Page) {
  return page
    .getByRole('document')
    .locator('canvas')
    .first()
    .waitFor({ timeout: CONVERSION_TIMEOUT_MS });
}

/** Creates a PDF from Home, shares it, and returns the content of the shared file. */
export async function createAndSharePdf(page: Page, address: string) {
  await getButton(page, /^Web to PDF/).click();
  await submitAddress(page, address);
  await waitForDrawnPage(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').click(),
  ]);
  return readPdfContent(await readFile(await download.path()));
}
