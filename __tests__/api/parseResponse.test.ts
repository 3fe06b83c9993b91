import {
  ApiInvalidResponseError,
  ApiUnreachableError,
} from '../../src/api/apiErrors';
import { parseResponse } from '../../src/api/parseResponse';

test('accepts a field that a newer server added', () => {
  const response = { status: 200, body: { status: 'ok', version: 2 } };

  expect(parseResponse(response, 'HealthResponse')).toMatchObject({
    status: 'ok',
  });
});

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
