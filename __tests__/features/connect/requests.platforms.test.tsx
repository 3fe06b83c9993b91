import { screen } from '@testing-library/react-native';
import { buildPage, buildRequest } from '../../../test/communityRecords';
import { createConnectServices } from '../../../test/connect';
import {
  confirmDialog,
  listRequestBodies,
  sendText,
} from '../../../test/members';
import {
  fillField,
  pressButton,
  renderTool,
  selectRadio,
} from '../../../test/renderApp';

describe('the role picker', () => {
  test('takes a student to the instructors', async () => {
    const { services } = await createConnectServices('none');
    await renderTool('Connect', services);

    await pressButton(/I’m a student/);

    expect(await screen.findByText('Samuel')).toBeOnTheScreen();
  });

  test('publishes an instructor’s subjects with the role', async () => {
    const { services, api } = await createConnectServices('none');
    await renderTool('Connect', services);

    await pressButton(/I’m an instructor/);
    await fillField('Subjects you teach', 'Maths, Physics');
    await pressButton('Save');
    await screen.findByRole('radio', { name: 'Inbox' });

    expect(listRequestBodies(api, 'updateOwnProfile')).toMatchObject([
      { role: 'instructor', subjects: ['Maths', 'Physics'] },
    ]);
  });
});

describe('a student', () => {
  test('with 5 pending requests is refused a sixth, with the limit message', async () => {
    const { services, api, member, requests } = await createConnectServices(
      'student',
      'pending',
    );
    requests.push(...Array.from({ length: 4 }, () => buildRequest(member)));
    const message =
      'You have reached the limit of 5 pending requests. Wait for an answer or withdraw one.';
    api.setRefusal('createRequest', 'limit', { message });
    await renderTool('Connect', services);
    await pressButton(/Samuel/);
    await pressButton('Send a request');

    await sendText('What do you need help with?', 'Momentum');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(
      screen.getByLabelText('What do you need help with?'),
    ).toHaveDisplayValue('Momentum');
  });

  test('filters the instructors by subject', async () => {
    const { services, api } = await createConnectServices();
    await renderTool('Connect', services);
    await screen.findByText('Samuel');
    api.setSuccess('listInstructors', buildPage([]));

    await selectRadio('Physics');
    await screen.findByText('No instructors here yet');

    expect(api.getRequests('listInstructors').at(-1).query.subject).toBe(
      'Physics',
    );
  });

  test('is told that an instructor is not verified', async () => {
    const { services } = await createConnectServices();
    await renderTool('Connect', services);

    await pressButton(/Samuel/);

    expect(
      await screen.findByText(/Instructors are not verified/),
    ).toBeOnTheScreen();
  });

  test('withdraws a request after a warning that it is final', async () => {
    const { services } = await createConnectServices('student', 'pending');
    await renderTool('Connect', services);
    await selectRadio('My requests');
    await pressButton(/Grace/);

    await pressButton('Withdraw request');
    await screen.findByText(
      'This is final. You can’t send Grace another request.',
    );
    await confirmDialog('Withdraw your request?', 'Withdraw request');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('an instructor', () => {
  async function openInbox(status) {
    const { services } = await createConnectServices('instructor', status);
    await renderTool('Connect', services);
  }

  test('gets the message thread on accepting', async () => {
    await openInbox('pending');

    await pressButton('Accept');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('declines a request', async () => {
    await openInbox('pending');

    await pressButton('Decline');
    await confirmDialog('Decline this request?', 'Decline');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  test('makes a thread read-only by ending it', async () => {
    await openInbox('accepted');
    await pressButton(/Grace/);

    await pressButton('More options');
    await pressButton('End conversation');
    await confirmDialog('End this conversation?', 'End conversation');

    expect(
      await screen.findByText(/This conversation has ended/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
