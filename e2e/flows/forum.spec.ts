import { callApi } from '../../src/api/callApi';
import {
  api,
  attachImage,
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

test('shows a reply’s picture from the server', async ({ page }) => {
  const author = await registerMember('Kofi');
  const { title } = await createTopic(author, `Question by ${author.nickname}`);
  await joinCommunity(page, 'Forum', 'Amina');
  await getTextbox(page, 'Search topics').fill(author.nickname);
  await getVisibleText(page, title).click();
  await attachImage(page);
  const imageResponse = page.waitForResponse('**/attachments/*');

  await sendText(page, 'Write a reply', 'Here is my working.');

  expect((await imageResponse).status()).toBe(200);
  await expect(getButton(page, 'Open picture')).toBeVisible();
});
