import type { Page } from '@playwright/test';
import { getButton, getTextbox, getVisibleText } from './fixtures';

export async function shortenUrl(page: Page, longUrl: string) {
  await getTextbox(page, 'Long URL').pressSequentially(longUrl);
  await getButton(page, 'Shorten').click();
}

export function readShortUrl(page: Page) {
  return getVisibleText(page, /^http:\/\/\S+\/s\/\w+$/).innerText();
}
