import type { Page } from '@playwright/test';
import { getButton, getTextbox } from './fixtures';

export async function lookUpAddress(page: Page, address: string) {
  await getTextbox(page, 'IP address').fill(address);
  await getButton(page, 'Look up').click();
}
