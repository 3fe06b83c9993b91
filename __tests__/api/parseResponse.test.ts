import {
  ApiInvalidResponseError,
  ApiUnreachableError,
} from '../../src/api/apiErrors';
import { JSON_SCHEMAS } from '../../src/api/generated/jsonSchemas';
import { parseResponse } from '../../src/api/parseResponse';
import { buildPage, buildTopic } from '../../test/communityRecords';

test('accepts a field that a newer server added', () => {
  const response = { status: 200, body: { status: 'ok', version: 2 } };

  expect(parseResponse(response, 'HealthResponse')).toMatchObject({
    status: 'ok',
  });
});

test('accepts a field that a newer server added to a nested object', () => {
  const topic = buildTopic();
  const body = buildPage([{ ...topic, author: { ...topic.author, rank: 2 } }]);

  expect(parseResponse({ status: 200, body }, 'TopicPage')).toMatchObject({
    items: [{ author: { nickname: 'Grace' } }],
  });
});

test('no schema of the server forbids additional fields', () => {
  expect(JSON.stringify(JSON_SCHEMAS)).not.toContain('additionalProperties');
});

test.each([409, 503])(
  'keeps the message of an unknown refusal code with status %d',
  status => {
    const body = { code: 'app_outdated', message: 'Update Mynah.' };

    expect(() => parseResponse({ status, body }, 'HealthResponse')).toThrow(
      expect.objectContaining({ name: 'ApiRefusalError', ...body }),
    );
  },
);

test.each([
  { status: 200, body: {} },
  { status: 200, body: { status: 1 } },
  { status: 200, body: '<h1>Sign in to Wi-Fi</h1>' },
  { status: 403, body: 'Forbidden' },
])('rejects status $status with body $body as invalid', response => {
  expect(() => parseResponse(response, 'HealthResponse')).toThrow(
    ApiInvalidResponseError,
  );
});

test.each([502, 503, 504])(
  'treats status %d from a gateway as unreachable',
  status => {
    expect(() => parseResponse({ status, body: '' }, 'HealthResponse')).toThrow(
      ApiUnreachableError,
    );
  },
);

test('returns undefined for an operation without a response body', () => {
  expect(parseResponse({ status: 204, body: '' }, null)).toBeUndefined();
});

test('rejects a captive portal page for an operation without a response body', () => {
  const response = { status: 200, body: '<h1>Sign in to Wi-Fi</h1>' };

  expect(() => parseResponse(response, null)).toThrow(ApiInvalidResponseError);
});
