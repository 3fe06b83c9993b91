import {
  ApiAbortError,
  ApiRefusalError,
  ApiTimeoutError,
  ApiUnreachableError,
} from '../../src/api/apiErrors';
import { callApi } from '../../src/api/callApi';
import { createFakeApiClient } from '../../test/fakes/fakeApiClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the result of the operation', async () => {
  const api = createFakeApiClient();
  api.setSuccess('getHealth', { status: 'ok' });

  await expect(callApi(api, 'getHealth')).resolves.toEqual({ status: 'ok' });
});

test('sends the method and path of the operation', async () => {
  const api = createFakeApiClient();
  api.setSuccess('getHealth', async () => ({ status: 'ok' }));

  await callApi(api, 'getHealth');

  expect(api.getRequests('getHealth')).toMatchObject([
    { method: 'GET', path: '/health' },
  ]);
});

test('leaves no timer after a response', async () => {
  const api = createFakeApiClient();
  api.setSuccess('getHealth', { status: 'ok' });

  await callApi(api, 'getHealth');

  expect(jest.getTimerCount()).toBe(0);
});

test('rejects with the code and message of a refusal', async () => {
  const api = createFakeApiClient();
  api.setRefusal('getHealth', 'database_unavailable', {
    message: 'Try again in a moment.',
    status: 503,
  });

  const result = callApi(api, 'getHealth');

  await expect(result).rejects.toThrow(ApiRefusalError);
  await expect(result).rejects.toMatchObject({
    code: 'database_unavailable',
    message: 'Try again in a moment.',
    status: 503,
  });
});

test('rejects when the server is unreachable', async () => {
  const api = createFakeApiClient();
  api.setUnreachable('getHealth');

  await expect(callApi(api, 'getHealth')).rejects.toThrow(ApiUnreachableError);
});

test.each([
  { timeoutMs: undefined, expectedMs: 20_000 },
  { timeoutMs: 8000, expectedMs: 8000 },
])(
  'times out after $expectedMs ms when timeoutMs is $timeoutMs',
  async ({ timeoutMs, expectedMs }) => {
    const api = createFakeApiClient();
    api.setTimeout('getHealth');
    const startTime = Date.now();

    const result = callApi(api, 'getHealth', { timeoutMs });
    jest.advanceTimersToNextTimer();

    await expect(result).rejects.toThrow(ApiTimeoutError);
    expect(Date.now() - startTime).toBe(expectedMs);
  },
);

test('rejects when the caller aborts a pending request', async () => {
  const api = createFakeApiClient();
  api.setTimeout('getHealth');
  const controller = new AbortController();

  const result = callApi(api, 'getHealth', { signal: controller.signal });
  controller.abort();

  await expect(result).rejects.toThrow(ApiAbortError);
});

test('sends nothing when the signal is already aborted', async () => {
  const api = createFakeApiClient();
  const controller = new AbortController();
  controller.abort();

  const result = callApi(api, 'getHealth', { signal: controller.signal });

  await expect(result).rejects.toThrow(ApiAbortError);
  expect(api.requests).toEqual([]);
});
