import type { Page } from '@playwright/test';
import { callApi } from '../../src/api/callApi';
import {
  api,
  attachImage,
  createReply,
  createTopic,
  joinCommunity,
  postTopic,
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

async function searchTopicTitles(search: string) {
  const { items } = await callApi(api, 'listTopics', { query: { search } });
  return items.map(topic => topic.title);
}

test('sends topics written offline, in order, when the phone reconnects on Home', async ({
  page,
  context,
}) => {
  const nickname = await joinCommunity(page, 'Forum', 'Amina');
  await context.setOffline(true);
  await postTopic(page, `First by ${nickname}`);
  await postTopic(page, `Second by ${nickname}`);
  await expect(getVisibleText(page, 'Waiting to send')).toHaveCount(2);
  await getButton(page, 'Back').click();

  await context.setOffline(false);

  await expect
    .poll(() => searchTopicTitles(nickname))
    .toEqual([`Second by ${nickname}`, `First by ${nickname}`]);
});

test('keeps a new reply in view in a thread with unloaded pages', async ({
  page,
}) => {
  const author = await registerMember('Kofi');
  const topic = await createTopic(author, `Question by ${author.nickname}`);
  for (let index = 0; index < 45; index++) {
    await createReply(author, topic.id, `Reply ${index}`);
  }
  await openTopic(page, topic);
  await getVisibleText(page, 'Reply 0').waitFor();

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
