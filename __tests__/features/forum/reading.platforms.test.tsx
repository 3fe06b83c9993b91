import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildPage,
  buildReply,
  buildTopic,
} from '../../../test/communityRecords';
import { createForumServices, postTopic } from '../../../test/forum';
import {
  confirmDialog,
  NO_CONNECTION_TEXT,
  setAppState,
} from '../../../test/members';
import {
  fillField,
  pressButton,
  renderTool,
  restartApp,
} from '../../../test/renderApp';

let forum: Awaited<ReturnType<typeof createForumServices>>;

beforeEach(async () => {
  forum = await createForumServices();
});

async function openForum() {
  await renderTool('Forum', forum.services);
  await screen.findByText('Pricing rice');
}

async function openThread() {
  await openForum();
  await pressButton(/Pricing rice/);
  await screen.findByText('Add a fifth.');
}

async function reopenForumOffline() {
  screen.unmount();
  forum.services.connectivity.setOnline(false);
  await renderTool('Forum', forum.services);
}

describe('the topic list', () => {
  test('loads the next page at its end', async () => {
    forum.api.setSuccess('listTopics', ({ query }) =>
      query.cursor
        ? buildPage([buildTopic({ title: 'Older topic' })])
        : buildPage(forum.topics, 'next'),
    );

    await openForum();

    expect(await screen.findByText('Older topic')).toBeOnTheScreen();
  });

  test('refreshes on a pull', async () => {
    await openForum();
    forum.topics.unshift(buildTopic({ title: 'Just posted' }));

    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );

    expect(await screen.findByText('Just posted')).toBeOnTheScreen();
  });

  test('refreshes when the app returns from the background', async () => {
    await openForum();
    await setAppState('background');
    forum.topics.unshift(buildTopic({ title: 'Just posted' }));

    await setAppState('active');

    expect(await screen.findByText('Just posted')).toBeOnTheScreen();
  });

  test('says when a search finds nothing', async () => {
    await openForum();

    await fillField('Search topics', 'beans');

    expect(
      await screen.findByText('Nothing found for “beans”'),
    ).toBeOnTheScreen();
  });

  test('loads on Retry after the server was unreachable', async () => {
    forum.api.setUnreachable('listTopics');
    await renderTool('Forum', forum.services);
    await screen.findByText(NO_CONNECTION_TEXT);
    forum.api.setSuccess('listTopics', buildPage(forum.topics));

    await pressButton('Retry');

    expect(await screen.findByText('Pricing rice')).toBeOnTheScreen();
  });

  test.each([
    [
      'opened',
      () =>
        pressButton(/Pricing rice/).then(() =>
          screen.findByText('Add a fifth.'),
        ),
    ],
    [
      'posted',
      () =>
        postTopic('Selling beans').then(() =>
          screen.findByRole('button', { name: /Selling beans/ }),
        ),
    ],
  ])(
    'counts the replies added since a topic was %s',
    async (_description, visitTopic) => {
      await openForum();
      await visitTopic();
      await restartApp(forum.services);
      forum.topics[0].replyCount += 2;

      await pressButton('Forum');

      expect(await screen.findByText('2 new')).toBeOnTheScreen();
    },
  );

  test('shows a new topic once it is sent', async () => {
    await openForum();

    await postTopic('Selling beans');

    expect(
      await screen.findByRole('button', { name: /Selling beans/ }),
    ).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('a thread that was read opens after a restart, under the no-connection notice', async () => {
    await openThread();

    await reopenForumOffline();
    await pressButton(/Pricing rice/);

    expect(await screen.findByText('Add a fifth.')).toBeOnTheScreen();
    expect(screen.getByText(NO_CONNECTION_TEXT)).toBeOnTheScreen();
  });

  test('a long topic that was read opens whole, although the list truncates it', async () => {
    forum.api.setSuccess(
      'listTopics',
      buildPage([{ ...forum.topics[0], body: 'How', isBodyTruncated: true }]),
    );
    await openThread();

    await reopenForumOffline();
    await pressButton(/Pricing rice/);

    expect(await screen.findByText('How much should I add?')).toBeOnTheScreen();
  });

  test('a thread that was read stays listed after newer topics displace it', async () => {
    await openThread();
    forum.api.setSuccess(
      'listTopics',
      buildPage([buildTopic({ title: 'Just posted' })]),
    );
    await restartApp(forum.services);
    await pressButton('Forum');
    await screen.findByText('Just posted');

    await reopenForumOffline();

    expect(await screen.findByText('Pricing rice')).toBeOnTheScreen();
  });

  test('a topic that the server has removed is no longer stored', async () => {
    await openThread();
    await pressButton('Back');
    forum.api.setRefusal('getTopic', 'not_found', {
      message: 'No longer available.',
    });
    forum.api.setRefusal('listReplies', 'not_found');

    await pressButton(/Pricing rice/);
    await screen.findByText('No longer available.');

    expect(JSON.stringify(forum.services.storage.listEntries())).not.toContain(
      'Add a fifth.',
    );
  });
});

describe('a thread', () => {
  function makeTopicOwn() {
    forum.topics[0] = buildTopic({ author: forum.member });
  }

  test('takes no reply after its author locks it', async () => {
    makeTopicOwn();
    forum.api.setSuccess('updateTopic', ({ body }) =>
      Object.assign(forum.topics[0], body),
    );
    await openThread();

    await pressButton('Options for the post by Amina');
    await pressButton('Lock topic');

    expect(
      await screen.findByText(/The author locked this topic/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a reply')).toBeNull();
  });

  test('leaves the list after its author deletes it', async () => {
    makeTopicOwn();
    forum.api.setSuccess('deletePost', () => void forum.topics.pop());
    await openThread();

    await pressButton('Options for the post by Amina');
    await pressButton('Delete topic');
    await confirmDialog('Delete this topic?', 'Delete');

    expect(await screen.findByText('No topics yet')).toBeOnTheScreen();
  });

  test('reports the chosen reply', async () => {
    await openThread();

    await pressButton('Options for the post by Kofi');
    await pressButton('Report reply');
    await pressButton('Spam or a scam');

    expect(forum.api.getRequests('reportPost')[0].pathParameters).toEqual({
      postId: forum.replies[0].id,
    });
  });

  test('opens a reply’s picture', async () => {
    const attachmentKey = '7b0c9a52-3f0e-4d55-9a0b-6f1f4f3f2a10';
    forum.replies[0] = buildReply({
      attachmentKey,
      attachment: { width: 800, height: 600 },
    });
    await openThread();

    await pressButton('Open picture');

    expect(screen.getByLabelText('Attached picture')).toHaveProp('source', {
      uri: `https://api.mynah.test/attachments/${attachmentKey}`,
    });
  });
});

test.each([
  ['the first and last pages', 0, [null, '3']],
  ['every page after a deletion', 1, [null, '1', '2', '3']],
])(
  'reopening a long thread downloads %s',
  async (_description, nextRevision, expectedCursors) => {
    let revision = 0;
    forum.api.setSuccess('listReplies', ({ query }) => {
      const index = Number(query.cursor);
      const reply = buildReply({ body: `Page ${index}` });
      return {
        ...buildPage([reply], index < 3 ? String(index + 1) : null),
        revision,
      };
    });
    await openForum();
    await pressButton(/Pricing rice/);
    await screen.findByText('Page 3');
    await restartApp(forum.services);
    forum.api.requests.length = 0;
    revision = nextRevision;

    await pressButton('Forum');
    await pressButton(/Pricing rice/);

    await waitFor(() =>
      expect(
        forum.api.getRequests('listReplies').map(({ query }) => query.cursor),
      ).toEqual(expectedCursors),
    );
  },
);
