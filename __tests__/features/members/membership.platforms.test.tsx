import { screen } from '@testing-library/react-native';
import { generateCredentials } from '../../../src/features/members/credentials';
import { CREDENTIALS_SECRET_KEY } from '../../../src/features/members/schemas';
import { buildMember, buildPage } from '../../../test/communityRecords';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createForumServices, postTopic } from '../../../test/forum';
import {
  confirmDialog,
  createMemberServices,
  listRequestBodies,
  NO_CONNECTION_TEXT,
} from '../../../test/members';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  renderTool,
  restartApp,
  selectRadio,
} from '../../../test/renderApp';

async function submitNickname(nickname: string) {
  await fillField('Nickname', nickname);
  await pressButton('Agree and join');
}

describe('joining', () => {
  test('sends nothing and creates no identity for someone who has not joined', async () => {
    const { services } = await renderTool('Forum');

    await advanceTime(120_000);

    expect(await screen.findByText('Community rules')).toBeOnTheScreen();
    expect([
      ...services.api.requests,
      ...services.api.sockets,
      ...services.secrets.listEntries(),
    ]).toEqual([]);
  });

  test('registers with a 256-bit secret that only the keychain holds', async () => {
    const { services } = await renderTool('Forum');
    services.api.setSuccess('registerMember', buildMember());

    await submitNickname('Grace');
    await screen.findByLabelText('Search topics');

    const secret = services.api.requests[0].headers['X-Device-Secret'];
    expect(secret).toMatch(/^[0-9a-f]{64}$/);
    expect(services.secrets.listEntries()[0].value).toContain(secret);
    expect(JSON.stringify(services.storage.listEntries())).not.toContain(
      secret,
    );
  });

  test('keeps a taken nickname and shows the server’s message', async () => {
    const { services } = await renderTool('Forum');
    services.api.setRefusal('registerMember', 'taken', {
      message: 'That nickname is taken.',
    });

    await submitNickname('Grace');

    expect(
      await screen.findByText('That nickname is taken.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Grace');
  });

  test('repeats a registration whose response was lost with the same credentials', async () => {
    const { services } = await renderTool('Forum');
    await submitNickname('Grace');

    await pressButton('Agree and join');

    const [first, second] = services.api.getRequests('registerMember');
    expect(second.headers).toEqual(first.headers);
  });

  test('resumes the membership of a keychain entry that survived reinstalling', async () => {
    const services = createFakeServices();
    await services.secrets.setSecret(
      CREDENTIALS_SECRET_KEY,
      JSON.stringify(generateCredentials()),
    );
    services.api.setSuccess(
      'getOwnProfile',
      buildMember({ nickname: 'Grace' }),
    );

    await renderTool('Forum', services);
    await pressButton('Your profile');

    expect(screen.getByText('Grace')).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);

    await renderTool('Connect', services);

    expect(screen.getByText(NO_CONNECTION_TEXT)).toBeOnTheScreen();
  });
});

describe('a membership that the server ends', () => {
  test('sends a waiting post after an unrecognized member joins again', async () => {
    const { services, api, member, topics } = await createForumServices();
    await renderTool('Forum', services);
    api.setRefusal('createTopic', 'invalid_credentials', { status: 401 });
    await postTopic('Still wanted');
    await screen.findByText(/membership no longer exists/);
    api.setSuccess('registerMember', member);
    api.setSuccess('createTopic', ({ body }) => Object.assign(topics[0], body));

    await submitNickname('Amina');

    expect(
      await screen.findByRole('button', { name: /Still wanted/ }),
    ).toBeOnTheScreen();
  });

  test('sends no background request after a ban', async () => {
    const { services, api } = await createMemberServices({ role: 'student' });
    api.setRefusal('getOwnProfile', 'banned', { status: 403 });
    await renderTool('Forum', services);
    await screen.findByText('You have been banned from the community');
    api.requests.length = 0;

    await restartApp(services);
    await advanceTime(120_000);

    expect(api.requests).toEqual([]);
  });

  test('reopens the forum once a ban is lifted', async () => {
    const { services, api, member } = await createMemberServices();
    api.setRefusal('getOwnProfile', 'banned', { status: 403 });
    await renderTool('Forum', services);
    api.setSuccess('getOwnProfile', member);

    await pressButton('Check again');

    expect(await screen.findByText('No topics yet')).toBeOnTheScreen();
  });
});

describe('the member’s own profile', () => {
  async function openAccount() {
    const { services } = await createMemberServices();
    await renderTool('Forum', services);
    await pressButton('Your profile');
    return services;
  }

  test('shows an edit after saving', async () => {
    await openAccount();
    await pressButton('Edit profile');

    await fillField('About you', 'I sell rice.');
    await pressButton('Save');

    expect(await screen.findByText('I sell rice.')).toBeOnTheScreen();
  });

  test('says why the role cannot change', async () => {
    const { api } = await openAccount();
    api.setRefusal('updateOwnProfile', 'role_in_use', {
      message: 'You have pending requests.',
    });
    await pressButton('Edit profile');

    await selectRadio('Student');
    await pressButton('Save');

    expect(
      await screen.findByText('You have pending requests.'),
    ).toBeOnTheScreen();
  });

  test('deleting the membership removes the identity, stored threads and waiting posts', async () => {
    const { services, api } = await createForumServices();
    api.setUnreachable('createTopic');
    api.setSuccess('deleteMembership');
    await renderTool('Forum', services);
    await postTopic('Never sent');
    await pressButton('Your profile');

    await pressButton('Delete membership');
    await confirmDialog('Delete your membership?', 'Delete membership');
    await screen.findByRole('button', { name: 'Forum' });

    expect(services.secrets.listEntries()).toEqual([]);
    expect(JSON.stringify(services.storage.listEntries())).not.toMatch(
      /Amina|Pricing rice|Never sent/,
    );
  });

  test('keeps the identity when the deletion does not reach the server', async () => {
    const { secrets } = await openAccount();

    await pressButton('Delete membership');
    await confirmDialog('Delete your membership?', 'Delete membership');

    expect(await screen.findByText(NO_CONNECTION_TEXT)).toBeOnTheScreen();
    expect(secrets.listEntries()).toHaveLength(1);
  });

  test('completes a deletion whose first response was lost', async () => {
    const { api } = await openAccount();
    api.setRefusal('deleteMembership', 'invalid_credentials', { status: 401 });

    await pressButton('Delete membership');
    await confirmDialog('Delete your membership?', 'Delete membership');

    expect(
      await screen.findByText('Your membership was deleted'),
    ).toBeOnTheScreen();
  });

  test('Clear local data offers to delete the membership', async () => {
    const { services, api } = await createMemberServices();
    api.setSuccess('deleteMembership');
    await renderApp(services);
    await pressButton('Settings');
    await pressButton(/Clear local data/);

    await pressButton(/Amina/);
    await confirmDialog('Delete “Amina” from the server?', 'Delete');

    expect(api.getRequests('deleteMembership')).toHaveLength(1);
  });
});

describe('another member', () => {
  async function openAuthorMenu() {
    const { services, api, topics } = await createForumServices();
    const author = { ...buildMember(topics[0].author), isBlocked: false };
    api.setSuccess('getMember', author);
    api.setSuccess('blockMember', () => void (author.isBlocked = true));
    api.setSuccess('reportMember');
    await renderTool('Forum', services);
    await pressButton(/Pricing rice/);
    await pressButton(/^Grace/);
    await pressButton('More options');
    return api;
  }

  test('can be blocked', async () => {
    await openAuthorMenu();

    await pressButton('Block');
    await confirmDialog('Block Grace?', 'Block');

    expect(
      await screen.findByText('You have blocked this member.'),
    ).toBeOnTheScreen();
  });

  test('can be reported with a reason', async () => {
    const api = await openAuthorMenu();

    await pressButton('Report member');
    await pressButton('Spam or a scam');

    expect(listRequestBodies(api, 'reportMember')).toEqual([
      { reason: 'spam' },
    ]);
  });

  test('leaves the block list when unblocked', async () => {
    const { services, api } = await createMemberServices();
    const blockedMembers = [buildMember()];
    api.setSuccess('listBlockedMembers', buildPage(blockedMembers));
    api.setSuccess('unblockMember', () => void blockedMembers.pop());
    await renderTool('Forum', services);
    await pressButton('Your profile');
    await pressButton('Blocked members');

    await pressButton('Unblock');

    expect(
      await screen.findByText('You haven’t blocked anyone'),
    ).toBeOnTheScreen();
  });
});
