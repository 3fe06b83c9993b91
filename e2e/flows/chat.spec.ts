import { sendChatMessage } from '../support/chat';
import { expect, getButton, openApp, test } from '../support/fixtures';

test('replies to a greeting while offline on a fresh install', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await getButton(page, 'Chat with Mynah').click();

  await sendChatMessage(page, 'hello');

  await expect(page.getByTestId('received-message')).toHaveText(/^Mynah.+/);
});

test('sends no request while chatting', async ({ page }) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await getButton(page, 'Chat with Mynah').click();

  await sendChatMessage(page, 'I had a long day');

  expect(requestUrls).toEqual([]);
});

test('keeps the thread after a restart', async ({ page }) => {
  await getButton(page, 'Chat with Mynah').click();
  await sendChatMessage(page, 'hello');

  await openApp(page);
  await getButton(page, 'Chat with Mynah').click();

  await expect(page.getByTestId('sent-message')).toHaveText('hello');
});
