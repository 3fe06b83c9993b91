import { itemCollection } from '../../src/features/inventory/schemas';
import { SHOP_ITEMS } from '../../test/chatRecords';
import { seedInventory } from '../../test/inventory';
import { captureScreenshot } from '../support/captureScreenshot';
import { sendChatMessage } from '../support/chat';
import {
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  seedRecords,
  test,
} from '../support/fixtures';

async function sendMessages(page, ...texts: string[]) {
  for (const text of texts) {
    await sendChatMessage(page, text);
  }
}

async function startChat(page, ...texts: string[]) {
  await getButton(page, 'Chat with Mynah').click();
  await sendMessages(page, ...texts);
}

test('to-do cards', async ({ page }) => {
  await startChat(
    page,
    'ok add revise demand and supply tomorrow',
    'remind me to print the class register for the second term',
    'mark revise done',
  );
  await captureScreenshot(page, 'chat-todos');

  await sendMessages(
    page,
    'remove the register from my list',
    "what's due today",
    'remind me to pay rent',
    'undo that',
  );
  await captureScreenshot(page, 'chat-undone');
});

test('stock cards', async ({ page }) => {
  await seedRecords(
    page,
    itemCollection,
    (await seedInventory(SHOP_ITEMS)).listItems(),
  );
  await startChat(
    page,
    'sold 3 bags of rice',
    "what's running low",
    'sold 2 oil',
  );
  await captureScreenshot(page, 'chat-stock');
});

test('library cards', async ({ page }) => {
  await startChat(page, 'John 3:16', 'tell me a story about a spider');
  await captureScreenshot(page, 'chat-library');
});

test('lesson card and quiz', async ({ page }) => {
  await startChat(page, 'what is a primary key', 'quiz me on marketing');
  await captureScreenshot(page, 'chat-quiz');
});

test('enhanced replies', async ({ page }) => {
  const reply =
    'Long days take it out of you. Was it one big thing, or a lot of small ones?';
  await getButton(page, 'Settings').click();
  const settingSwitch = page.getByRole('switch', { name: 'Enhanced replies' });
  await settingSwitch.scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'chat-enhanced-setting');

  await settingSwitch.click();
  await getVisibleText(
    page,
    'This server has no enhanced replies',
  ).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'chat-enhanced-unavailable');

  await openApp(page);
  await page.route('**/chat', route => route.fulfill({ json: { reply } }));
  await startChat(page, 'I had a long day');
  await captureScreenshot(page, 'chat-enhanced');

  await page.context().setOffline(true);
  await getVisibleText(page, 'Replying from this phone').waitFor();
  await captureScreenshot(page, 'chat-enhanced-offline');

  await page.context().setOffline(false);
  await getVisibleText(page, 'Replying from the server').waitFor();
  await page.route('**/chat', () => undefined);
  await getTextbox(page, 'Message').fill('a lot of small ones');
  await getButton(page, 'Send').click();
  await captureScreenshot(page, 'chat-typing');

  await getVisibleText(page, 'Replying from this phone').waitFor();
  await captureScreenshot(page, 'chat-enhanced-fallback');
});
