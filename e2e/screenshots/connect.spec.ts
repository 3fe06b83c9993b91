import { callApi } from '../../src/api/callApi';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  api,
  joinCommunity,
  registerMember,
  sendText,
} from '../support/community';
import {
  getButton,
  getTextbox,
  getVisibleText,
  test,
} from '../support/fixtures';

async function requestInstructor(
  name: string,
  nickname: string,
  message: string,
) {
  const { headers } = await registerMember(name, { role: 'student' });
  const { items } = await callApi(api, 'listInstructors', { headers });
  const instructorId = items.find(item => item.nickname === nickname).id;
  const request = await callApi(api, 'createRequest', {
    headers,
    body: { instructorId, message },
  });
  return { headers, pathParameters: { requestId: request.id } };
}

test('a student', async ({ page }) => {
  await registerMember('Ibrahim', {
    role: 'instructor',
    subjects: ['Physics', 'Mathematics'],
  });
  await registerMember('Wanjiru', {
    role: 'instructor',
    subjects: ['English'],
  });
  const { nickname } = await registerMember('Grace', {
    role: 'instructor',
    subjects: ['Mathematics', 'Bookkeeping', 'Economics'],
    bio: 'Secondary school teacher for twelve years. I answer most evenings.',
  });
  await joinCommunity(page, 'Connect', 'Amina');
  await captureScreenshot(page, 'connect-roles');

  await getButton(page, /I’m a student/).click();
  await getVisibleText(page, nickname).waitFor();
  await captureScreenshot(page, 'connect-instructors');

  await getVisibleText(page, nickname).click();
  await getButton(page, 'Send a request').waitFor();
  await captureScreenshot(page, 'connect-profile');

  await getButton(page, 'Send a request').click();
  await captureScreenshot(page, 'connect-request');

  await sendText(
    page,
    'What do you need help with?',
    'Quadratic equations, before my exam in May.',
  );
  await getButton(page, 'View request').click();
  await captureScreenshot(page, 'connect-pending');

  await getButton(page, 'Withdraw request').click();
  await captureScreenshot(page, 'connect-withdraw');
});

test('an instructor', async ({ page }) => {
  const nickname = await joinCommunity(page, 'Connect', 'Samuel');
  await getButton(page, /I’m an instructor/).click();
  await getTextbox(page, 'Subjects you teach').fill('Mathematics, Physics');
  await captureScreenshot(page, 'connect-instructor-editor');

  await getButton(page, 'Save').click();
  await getVisibleText(page, 'No requests to answer').waitFor();
  await captureScreenshot(page, 'connect-inbox-empty');

  const thread = await requestInstructor(
    'Zainab',
    nickname,
    'I keep getting stuck on factorising.',
  );
  await getButton(page, 'Accept').click();
  await sendText(page, 'Message', 'Happy to help. Send me one that you tried.');
  await getVisibleText(page, 'Today').waitFor();
  await callApi(api, 'sendMessage', {
    ...thread,
    body: { text: 'x² + 5x + 6. I don’t know where to start.' },
  });
  await page.getByTestId('received-message').waitFor();
  await captureScreenshot(page, 'connect-thread');

  await page.route('**/messages', route => route.abort());
  await sendText(
    page,
    'Message',
    'Which two numbers multiply to 6 and add to 5?',
  );
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot(page, 'connect-message-failed');

  await getButton(page, 'Back').click();
  await callApi(api, 'sendMessage', {
    ...thread,
    body: { text: 'Is it (x + 2)(x + 3)?' },
  });
  await requestInstructor(
    'Tunde',
    nickname,
    'Please help me with Newton’s laws. My test is on Friday.',
  );
  await getButton(page, 'Accept').waitFor();
  await captureScreenshot(page, 'connect-inbox');

  await getButton(page, 'Back').click();
  await captureScreenshot(page, 'connect-home-badge');

  await getButton(page, /Connect/).click();
  await getButton(page, /Zainab/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'End conversation').click();
  await getVisibleText(page, /This is final/).waitFor();
  await getButton(page, 'End conversation').click();
  await getVisibleText(page, /has ended/).waitFor();
  await captureScreenshot(page, 'connect-ended');

  await callApi(api, 'deleteMembership', { headers: thread.headers });
  await getButton(page, 'Back').click();
  await getButton(page, /Former member/).click();
  await captureScreenshot(page, 'connect-former-member');
});

test('a sixth pending request', async ({ page }) => {
  const instructors = await Promise.all(
    ['Ada', 'Bola', 'Chidi', 'Dayo', 'Efe', 'Femi'].map(name =>
      registerMember(name, { role: 'instructor', subjects: ['Chemistry'] }),
    ),
  );
  await joinCommunity(page, 'Connect', 'Amina');
  await getButton(page, /I’m a student/).click();

  async function sendRequest({ nickname }) {
    await getVisibleText(page, nickname).click();
    await getButton(page, 'Send a request').click();
    await sendText(page, 'What do you need help with?', 'Balancing equations.');
  }

  for (const instructor of instructors.slice(0, 5)) {
    await sendRequest(instructor);
    await getButton(page, 'View request').waitFor();
    await getButton(page, 'Back').click();
  }
  await getVisibleText(page, 'My requests').click();
  await getVisibleText(page, 'Pending').first().waitFor();
  await captureScreenshot(page, 'connect-sent-requests');

  await getVisibleText(page, 'Instructors').click();
  await sendRequest(instructors[5]);
  await getVisibleText(page, /reached the limit of 5/).waitFor();
  await captureScreenshot(page, 'connect-limit');
});
