import type { Page } from '@playwright/test';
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
