import { captureScreenshot } from '../support/captureScreenshot';
import { sendChatMessage } from '../support/chat';
import { getButton, getTextbox, test } from '../support/fixtures';

test('chat', async ({ page }) => {
  await getButton(page, 'Chat with Mynah').click();
  await getButton(page, 'Help me study').waitFor();
  await captureScreenshot(page, 'chat-empty');

  await sendChatMessage(page, 'hello');
  await sendChatMessage(page, 'cant sleep, exam on friday');
  await sendChatMessage(page, 'economics');
  await captureScreenshot(page, 'chat-conversation');

  await getTextbox(page, 'Message').fill('So much to say. '.repeat(130));
  await captureScreenshot(page, 'chat-too-long');

  await getTextbox(page, 'Message').clear();
  await getButton(page, 'New chat').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreenshot(page, 'chat-deleted');
});

test('a reply that cannot be stored', async ({ page }) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(value).includes('"role":"bot"')) {
        throw new DOMException('Storage is full', 'QuotaExceededError');
      }
      return put.call(this, value, key);
    };
  });
  await getButton(page, 'Chat with Mynah').click();
  await getButton(page, 'Tell me a joke').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot(page, 'chat-reply-failed');
});
