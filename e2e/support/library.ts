import type { Page } from '@playwright/test';
import { getButton } from './fixtures';

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Opens the first result of `query`, from the Library's search screen. */
export async function openSearchResult(
  page: Page,
  query: string,
  title = query,
) {
  await page.getByRole('textbox').fill(query);
  await getButton(page, new RegExp(`^${title} `))
    .first()
    .click();
}
