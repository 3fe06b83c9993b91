import type { Page } from '@playwright/test';
import { joinCommunity, sendText } from '../support/community';
import {
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  test as baseTest,
} from '../support/fixtures';

/** Opens an accepted thread in two browsers: the student's `page` and `instructorPage`. */
const test = baseTest.extend<{ instructorPage: Page }>({
  instructorPage: async ({ browser, page }, runTest) => {
    const instructorPage = await browser.newPage();
    await openApp(instructorPage);
    const nickname = await joinCommunity(instructorPage, 'Connect', 'Grace');
    await getButton(instructorPage, /I’m an instructor/).click();
    await getTextbox(instructorPage, 'Subjects you teach').fill('Physics');
    await getButton(instructorPage, 'Save').click();
    await getVisibleText(instructorPage, 'No requests to answer').waitFor();

    await joinCommunity(page, 'Connect', 'Amina');
    await getButton(page, /I’m a student/).click();
    await getVisibleText(page, nickname).click();
    await getButton(page, 'Send a request').click();
    await sendText(page, 'What do you need help with?', 'Momentum, please.');

    await getButton(instructorPage, 'Accept').click();
    await getButton(page, 'Open conversation').click();
    await runTest(instructorPage);
    await instructorPage.close();
  },
});

test('two browsers exchange live messages', async ({
  page,
  instructorPage,
}) => {
  await sendText(page, 'Message', 'What is momentum?');
  await expect(instructorPage.getByTestId('received-message')).toContainText(
    'What is momentum?',
  );

  await sendText(instructorPage, 'Message', 'Mass times velocity.');

  await expect(page.getByTestId('received-message')).toContainText(
    'Mass times velocity.',
  );
});

test('both sides catch up after one reconnects', async ({
  page,
  context,
  instructorPage,
}) => {
  await context.setOffline(true);
  await sendText(page, 'Message', 'Written offline.');
  await sendText(instructorPage, 'Message', 'Sent while you were away.');
  await getVisibleText(page, 'Waiting to send').waitFor();

  await context.setOffline(false);

  await expect(page.getByTestId('received-message')).toContainText(
    'Sent while you were away.',
  );
  await expect(instructorPage.getByTestId('received-message')).toContainText(
    'Written offline.',
  );
});
