import { screen, waitFor } from '@testing-library/react-native';
import { ApiUnreachableError } from '../../../src/api/apiErrors';
import { buildTopic } from '../../../test/communityRecords';
import { createForumServices, postTopic } from '../../../test/forum';
import {
  confirmDialog,
  listRequestBodies,
  sendText,
  setAppState,
  setOnline,
} from '../../../test/members';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
  restartApp,
} from '../../../test/renderApp';

async function openForum() {
  const forum = await createForumServices();
  await renderTool('Forum', forum.services);
  await screen.findByText('Pricing rice');
  return forum;
}

async function attachImage(services) {
  await pressButton(/Pricing rice/);
  services.imagePicker.queueImage();
  await pressButton('Attach a picture');
  await screen.findByRole('button', { name: 'Remove picture' });
}

function waitForRequestCount(api, operationId: string, expectedCount: number) {
  return waitFor(
    () => expect(api.getRequests(operationId)).toHaveLength(expectedCount),
    { timeout: 5000 },
  );
}

test('sends posts written offline in order, after a restart, while Home is open', async () => {
  const { services, api } = await openForum();
  const titles = ['First topic', 'Second topic', 'Third topic'];
  await setOnline(services, false);
  for (const title of titles) {
    await postTopic(title);
  }
  await restartApp(services);

  await setOnline(services, true);
  await waitForRequestCount(api, 'createTopic', 3);

  expect(listRequestBodies(api, 'createTopic').map(body => body.title)).toEqual(
    titles,
  );
});

test('shows a post written offline as waiting', async () => {
  const { services, api } = await openForum();
  await setOnline(services, false);

  await postTopic('Selling beans');

  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(api.getRequests('createTopic')).toEqual([]);
});

test.each([
  ['the server is unreachable', api => api.setUnreachable('createTopic')],
  [
    'the member is rate-limited',
    api => api.setRefusal('createTopic', 'rate_limited'),
  ],
])(
  'retries with the same ID when %s',
  async (_description, configureFailure) => {
    const { api } = await openForum();
    configureFailure(api);

    await postTopic('Selling beans');
    await waitForRequestCount(api, 'createTopic', 2);

    const [first, second] = listRequestBodies(api, 'createTopic');
    expect(second).toEqual({ id: first.id, title: 'Selling beans', body: '' });
  },
);

test('shows a post once when the server stored it but its response was lost', async () => {
  const { services, api, topics } = await openForum();
  api.setSuccess('createTopic', ({ body }) => {
    topics[0] = buildTopic(body);
    throw new ApiUnreachableError('Simulated loss of the response');
  });
  await postTopic('Selling beans');
  await screen.findByText('Not sent yet.');

  await restartApp(services);
  await pressButton('Forum');
  await screen.findByRole('button', { name: /Selling beans/ });

  expect(screen.getAllByText('Selling beans')).toHaveLength(1);
});

test('a refused post keeps its text and shows why, without blocking the next', async () => {
  const { services, api } = await openForum();
  api.setRefusal('createReply', 'locked', { message: 'This topic is locked.' });
  await setOnline(services, false);
  await pressButton(/Pricing rice/);
  await sendText('Write a reply', 'Too late');
  await pressButton('Back');
  await postTopic('Selling beans');

  await setOnline(services, true);

  expect(
    await screen.findByRole('button', { name: /Selling beans/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Too late')).toBeOnTheScreen();
  expect(screen.getByText('Not sent. This topic is locked.')).toBeOnTheScreen();
});

test('never sends a discarded post', async () => {
  const { services, api } = await openForum();
  await setOnline(services, false);
  await postTopic('Selling beans');

  await pressButton('Discard');
  await confirmDialog('Discard what you wrote?', 'Discard');
  await setOnline(services, true);
  await advanceTime(5000);

  expect(api.getRequests('createTopic')).toEqual([]);
});

test('keeps the text in the form when the post cannot be stored', async () => {
  const { services } = await openForum();
  services.storage.failNextWrite();

  await postTopic('Selling beans');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Selling beans');
});

test.each([
  ['locked', ({ topics }) => Object.assign(topics[0], { status: 'locked' })],
  ['removed', ({ api }) => api.setRefusal('getTopic', 'not_found')],
])(
  'offers to copy a half-typed reply when the topic is %s',
  async (_description, closeTopic) => {
    const forum = await openForum();
    await pressButton(/Pricing rice/);
    await fillField('Write a reply', 'I would add');
    await setAppState('background');
    closeTopic(forum);
    await setAppState('active');

    await pressButton('Copy');

    expect(forum.services.clipboard.text).toBe('I would add');
  },
);

describe('a reply’s picture', () => {
  test('is uploaded once, however often the reply is retried', async () => {
    const { services, api } = await openForum();
    api.setUnreachable('createReply');
    await attachImage(services);

    await sendText('Write a reply', 'My prices');
    await waitForRequestCount(api, 'createReply', 2);

    expect(api.getRequests('uploadAttachment')).toHaveLength(1);
  });

  test('is uploaded again when the server has deleted the unused upload', async () => {
    const { services, api } = await openForum();
    api.setUnreachable('createReply');
    await attachImage(services);
    await sendText('Write a reply', 'My prices');
    await waitForRequestCount(api, 'createReply', 1);

    api.setRefusal('createReply', 'attachment_unavailable');
    await waitForRequestCount(api, 'createReply', 3);

    expect(api.getRequests('uploadAttachment')).toHaveLength(2);
  });

  test.each([
    ['sent', () => sendText('Write a reply', 'My prices')],
    ['removed', () => pressButton('Remove picture')],
    ['abandoned', () => pressButton('Back')],
  ])('leaves no file once it is %s', async (_description, finishDraft) => {
    const { services } = await openForum();
    await attachImage(services);

    await finishDraft();

    await waitFor(() => expect(services.files.listPaths()).toEqual([]));
  });
});
