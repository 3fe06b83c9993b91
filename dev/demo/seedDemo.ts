/** Adds demo members and topics to the API that `npm run dev` serves. Repeating it adds nothing. */
import { createHash } from 'node:crypto';
import { v4 as createUuid } from 'uuid';
import {
  createAxiosApiClient,
  createNativeFilePart,
} from '../../src/api/axiosApiClient';
import { callApi } from '../../src/api/callApi';
import { getOrigin } from '../services/ports';
import { DEMO_PROFILES, DEMO_TOPICS } from './community';

const api = createAxiosApiClient({
  baseUrl: getOrigin('API_PORT'),
  createFilePart: createNativeFilePart,
});

function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

function deriveUuid(text: string): string {
  return createUuid({ random: hashText(text) });
}

function deriveHeaders(
  nickname: string,
): Record<'X-Device-Id' | 'X-Device-Secret', string> {
  return {
    'X-Device-Id': deriveUuid(nickname),
    'X-Device-Secret': hashText(nickname).toString('hex'),
  };
}

async function seedCommunity(): Promise<void> {
  for (const [nickname, profile] of Object.entries(DEMO_PROFILES)) {
    await callApi(api, 'registerMember', {
      headers: deriveHeaders(nickname),
      body: { nickname, ...profile },
    });
  }
  for (const { nickname, title, body, replies } of DEMO_TOPICS) {
    const topic = await callApi(api, 'createTopic', {
      headers: deriveHeaders(nickname),
      body: { id: deriveUuid(title), title, body },
    });
    for (const reply of replies) {
      await callApi(api, 'createReply', {
        pathParameters: { topicId: topic.id },
        headers: deriveHeaders(reply.nickname),
        body: { id: deriveUuid(reply.body), body: reply.body },
      });
    }
  }
}

seedCommunity().then(
  () => console.log(`Added the demo members and topics to ${api.baseUrl}`),
  (error: Error) => {
    console.error(
      `Failed to seed ${api.baseUrl}, which \`npm run dev\` must be serving: ${error.message}`,
    );
    process.exitCode = 1;
  },
);
