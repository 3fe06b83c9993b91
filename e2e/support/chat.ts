import type { Page } from '@playwright/test';
import { expect, getButton, getTextbox } from './fixtures';

/** Sends `text` and waits for the reply. */
export async function sendChatMessage(page: Page, text: string) {
  const replies = page.getByTestId('received-message');
  const replyCount = await replies.count();
  await getTextbox(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
  await expect(replies).toHaveCount(replyCount + 1);
}
