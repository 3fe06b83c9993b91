import type { Page } from '@playwright/test';
import { callApi } from '../../src/api/callApi';
import { captureScreenshot } from '../support/captureScreenshot';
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

async function openSeededForum(page: Page) {
  const trader = await registerMember('Kofi');
  const student = await registerMember('Zainab', { role: 'student' });
  const instructor = await registerMember('Grace', { role: 'instructor' });
  await createTopic(student, 'Best way to revise chemistry in two weeks?');
  await lockTopic(
    instructor,
    await createTopic(instructor, 'Past questions: algebra'),
  );
  await createTopic(student, 'Can I learn Python with only a phone?');
  await createTopic(instructor, 'Five habits of students who pass');
  const topic = await createTopic(
    trader,
    'How do you price goods when costs keep rising?',
    'A bag of rice costs me more every week. If I add my usual profit to the old price, I cannot afford to restock.',
  );
  await createReply(
    instructor,
    topic.id,
    'Price from what the next bag will cost, not from what you paid for the last one.',
  );
  await createReply(
    student,
    topic.id,
    'My mother sells smaller measures so that the price looks the same.',
  );
  await joinCommunity(page, 'Forum', 'Amina');
  const topicRow = getButton(page, new RegExp(trader.nickname));
  await topicRow.waitFor();
  return { topic, topicRow, trader };
}

function lockTopic({ headers }, topic) {
  return callApi(api, 'updateTopic', {
    headers,
    pathParameters: { topicId: topic.id },
    body: { status: 'locked' },
  });
}

test('topics and threads', async ({ page }) => {
  const { topicRow } = await openSeededForum(page);
  await captureScreenshot(page, 'forum-topics');

  await topicRow.click();
  await getVisibleText(page, /My mother sells/).waitFor();
  await captureScreenshot(page, 'forum-thread');

  await attachImage(page);
  await captureScreenshot(page, 'forum-attachment');

  await sendText(page, 'Write a reply', 'I have the same question.');
  await getButton(page, 'Open picture').waitFor();
  await captureScreenshot(page, 'forum-reply-sent');

  await getButton(page, 'Open picture').click();
  await captureScreenshot(page, 'forum-image');

  await getButton(page, 'Back').click();
  await getButton(page, /Options for the post by Zainab/).click();
  await getButton(page, 'Report reply').click();
  await captureScreenshot(page, 'forum-report');
});

test('offline and refused posts', async ({ page, context }) => {
  const { topic, topicRow, trader } = await openSeededForum(page);
  await topicRow.click();
  await getVisibleText(page, /My mother sells/).waitFor();
  await context.setOffline(true);
  await sendText(page, 'Write a reply', 'Thank you, I will try that.');
  await captureScreenshot(page, 'forum-thread-offline');

  await getButton(page, 'Back').click();
  await postTopic(page, 'Where can I find cheap exercise books?');
  await captureScreenshot(page, 'forum-queue');

  await lockTopic(trader, topic);
  await context.setOffline(false);
  await getVisibleText(page, /^Not sent\./).waitFor();
  await captureScreenshot(page, 'forum-refused');

  await topicRow.click();
  await captureScreenshot(page, 'forum-locked');
});

test('a long thread', async ({ page, context }) => {
  const { topic, topicRow, trader } = await openSeededForum(page);
  for (let week = 1; week <= 45; week++) {
    await createReply(trader, topic.id, `Week ${week}: the price rose again.`);
  }
  await topicRow.click();
  await getButton(page, 'Go to the newest reply').click();
  await expect(getVisibleText(page, /Week 45/)).toBeInViewport();
  await captureScreenshot(page, 'forum-newest-reply');

  await context.setOffline(true);
  await getTextbox(page, 'Write a reply').fill(
    'Have you tried another supplier?',
  );
  await lockTopic(trader, topic);
  await context.setOffline(false);
  await getButton(page, 'Copy').waitFor();
  await captureScreenshot(page, 'forum-locked-while-typing');
});

test('first use', async ({ page }) => {
  await page.route('**/topics?*', route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await joinCommunity(page, 'Forum', 'Amina');
  await getVisibleText(page, 'No topics yet').waitFor();
  await captureScreenshot(page, 'forum-empty');

  await postTopic(page, 'Hi');
  await captureScreenshot(page, 'forum-new-topic');
});
