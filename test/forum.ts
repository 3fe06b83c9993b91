import { randomUUID } from 'node:crypto';
import { buildPage, buildReply, buildTopic } from './communityRecords';
import { createMemberServices } from './members';
import { fillField, pressButton } from './renderApp';

/** Returns a member's services whose forum holds "Pricing rice" with one reply, and keeps what is posted. */
export async function createForumServices() {
  const { services, api, member } = await createMemberServices();
  const topics = [buildTopic({ replyCount: 1 })];
  const replies = [buildReply({ topicId: topics[0].id })];

  api.setSuccess('listTopics', ({ query }) =>
    buildPage(
      topics.filter(({ title }) => title.includes(String(query.search))),
    ),
  );
  api.setSuccess('getTopic', ({ pathParameters }) =>
    topics.find(({ id }) => id === pathParameters.topicId),
  );
  api.setSuccess('listReplies', { ...buildPage(replies), revision: 0 });
  api.setSuccess('uploadAttachment', () => ({ attachmentKey: randomUUID() }));
  api.setSuccess('createTopic', ({ body }) => {
    topics.unshift(buildTopic({ ...(body as object), author: member }));
    return topics[0];
  });
  api.setSuccess('createReply', ({ body, pathParameters }) => {
    replies.push(
      buildReply({ ...(body as object), ...pathParameters, author: member }),
    );
    return replies.at(-1);
  });
  return { services, api, member, topics, replies };
}

export async function postTopic(title: string) {
  await pressButton('New topic');
  await fillField('Title', title);
  await pressButton('Post');
}
