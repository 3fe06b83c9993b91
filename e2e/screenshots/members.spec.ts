import { captureScreenshot } from '../support/captureScreenshot';
import {
  createTopic,
  joinCommunity,
  registerMember,
} from '../support/community';
import {
  getButton,
  getTextbox,
  getVisibleText,
  test,
} from '../support/fixtures';

test('joining', async ({ page, context }) => {
  const { nickname } = await registerMember('Kofi');
  await context.setOffline(true);
  await getButton(page, 'Forum').click();
  await captureScreenshot(page, 'members-offline');

  await context.setOffline(false);
  await getTextbox(page, 'Nickname').waitFor();
  await captureScreenshot(page, 'members-join');

  await getTextbox(page, 'Nickname').fill(nickname);
  await getButton(page, 'Agree and join').click();
  await getVisibleText(page, /is taken/).waitFor();
  await captureScreenshot(page, 'members-taken');
});

test('profiles, blocking and a ban', async ({ page }) => {
  const seller = await registerMember('Deals', { bio: 'Best prices in town.' });
  await createTopic(seller, 'Cheap phones, message me');
  await joinCommunity(page, 'Forum', 'Amina');
  await getButton(page, new RegExp(seller.nickname)).click();
  await getVisibleText(page, seller.nickname).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await getVisibleText(page, /ends for good/).waitFor();
  await getButton(page, 'Block').click();
  await getButton(page, 'Unblock').waitFor();
  await captureScreenshot(page, 'members-blocked-profile');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Your profile').click();
  await captureScreenshot(page, 'members-account');

  await getButton(page, 'Delete membership').click();
  await captureScreenshot(page, 'members-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Blocked members').click();
  await getButton(page, 'Unblock').waitFor();
  await captureScreenshot(page, 'members-block-list');

  await page.route('**/blocks/*', route =>
    route.fulfill({
      status: 403,
      json: {
        code: 'banned',
        message: 'You have been banned from the community.',
      },
    }),
  );
  await getButton(page, 'Unblock').click();
  await getButton(page, 'Check again').waitFor();
  await captureScreenshot(page, 'members-banned');
});
