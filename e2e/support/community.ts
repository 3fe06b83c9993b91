import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { getOrigin } from '../../dev/services/ports';
import { createAxiosApiClient } from '../../src/api/axiosApiClient';
import { callApi } from '../../src/api/callApi';
import {
  generateCredentials,
  getCredentialHeaders,
} from '../../src/features/members/credentials';
import { getButton, getTextbox } from './fixtures';

export const api = createAxiosApiClient({
  baseUrl: getOrigin('TEST_API_PORT'),
  createFilePart: file => new Blob([readFileSync(file.path)]),
});

/** Tests share one database, in which nicknames are unique. */
export function createNickname(name: string) {
  return `${name}${randomInt(100_000)}`;
}

/** Registers a member who has no browser. */
export async function registerMember(name: string, profile = {}) {
  const headers = getCredentialHeaders(generateCredentials());
  const body = { nickname: createNickname(name), ...profile };
  return {
    ...(await callApi(api, 'registerMember', { headers, body })),
    headers,
  };
}

export function createTopic({ headers }, title: string, body = '') {
  return callApi(api, 'createTopic', { headers, body: { title, body } });
}

export function createReply({ headers }, topicId: string, body: string) {
  return callApi(api, 'createReply', {
    headers,
    pathParameters: { topicId },
    body: { body },
  });
}

/** Opens `toolName` from Home, joins the community and returns the nickname. */
export async function joinCommunity(
  page: Page,
  toolName: string,
  name: string,
) {
  const nickname = createNickname(name);
  await getButton(page, toolName).click();
  await getTextbox(page, 'Nickname').fill(nickname);
  await getButton(page, 'Agree and join').click();
  await getButton(page, 'Your profile').waitFor();
  return nickname;
}

export async function postTopic(page: Page, title: string) {
  await getButton(page, 'New topic').click();
  await getTextbox(page, 'Title').fill(title);
  await getButton(page, 'Post').click();
}

/** Sends `text` from the composer named `label`. */
export async function sendText(page: Page, label: string, text: string) {
  await getTextbox(page, label).fill(text);
  await getButton(page, 'Send').click();
}

/** Returns a PNG of a sum on a blackboard. */
async function drawPicture(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 900,
      height: 500,
    });
    const context = canvas.getContext('2d');
    context.fillStyle = 'darkslategray';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'white';
    context.font = '64px Literata-Italic';
    context.fillText('78,000 × 1.15 = 89,700', 120, 270);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export async function attachImage(page: Page) {
  const buffer = await drawPicture(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Attach a picture').click();
  await (
    await fileChooser
  ).setFiles({ name: 'sum.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Remove picture').waitFor();
}
