import type { Page } from '@playwright/test';
import {
  attachImage,
  createReply,
  createTopic,
  joinCommunity,
  registerMember,
  sendText,
} from '../support/community';
import {
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  test,
} from '../support/fixtures';

async function openTopic(page: Page, { title }) {
  await joinCommunity(page, 'Forum', 'Amina');
  await getTextbox(page, 'Search topics').fill(title);
  await getVisibleText(page, title).click();
}

async function openLongThread(page: Page) {
  const author = await registerMember('Kofi');
  const topic = await createTopic(author, `Question by ${author.nickname}`);
  for (let index = 0; index < 45; index++) {
    await createReply(author, topic.id, `Reply ${index}`);
  }
  await openTopic(page, topic);
  await getVisibleText(page, 'Reply 0').waitFor();
}

test('jumps to the newest reply of a thread with unloaded pages', async ({
  page,
}) => {
  await openLongThread(page);

  await getButton(page, 'Go to the newest reply').click();

  await expect(getVisibleText(page, 'Reply 44')).toBeInViewport();
});

test('keeps a new reply in view in a thread with unloaded pages', async ({
  page,
}) => {
  await openLongThread(page);

  await sendText(page, 'Write a reply', 'My answer');

  await expect(
    getButton(page, /Options for the post by Amina/),
  ).toBeInViewport();
});

test('shows a reply’s picture from the server', async ({ page }) => {
  const author = await registerMember('Kofi');
  await openTopic(
    page,
    await createTopic(author, `Question by ${author.nickname}`),
  );
  await attachImage(page);
  const imageResponse = page.waitForResponse('**/attachments/*');

  await sendText(page, 'Write a reply', 'Here is my working.');

  expect((await imageResponse).status()).toBe(200);
  await expect(getButton(page, 'Open picture')).toBeVisible();
});
