import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import type { ApiRequest } from '../../src/api/apiClient';
import { ApiUnreachableError } from '../../src/api/apiErrors';
import {
  createAxiosApiClient,
  createNativeFilePart,
} from '../../src/api/axiosApiClient';

const ZIP_FILE = {
  path: '/cache/my site #1.zip',
  fileName: 'site.zip',
  mimeType: 'application/zip',
};

describe('sendRequest', () => {
  const echoServer = createServer(async (request, response) => {
    if (request.url === '/disconnect') {
      request.destroy();
      return;
    }
    const { url, headers } = request;
    const content = await readText(request);
    response.statusCode = url === '/conflict' ? 409 : 200;
    response.end(JSON.stringify({ url, headers, content }));
  });

  beforeAll(() => once(echoServer.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(echoServer.close(), 'close'));

  function sendRequest(request: Partial<ApiRequest>) {
    const { port } = echoServer.address() as AddressInfo;
    const api = createAxiosApiClient({
      baseUrl: `http://127.0.0.1:${port}`,
      createFilePart: async file => new Blob([`Bytes of ${file.fileName}`]),
    });
    const { signal } = new AbortController();
    return api.sendRequest({ method: 'POST', path: '/', signal, ...request });
  }

  test('encodes the query and omits empty values', async () => {
    const query = { search: 'a&b', cursor: null, limit: undefined };

    const response = await sendRequest({ method: 'GET', query });

    expect(response.body).toMatchObject({ url: '/?search=a%26b' });
  });

  test('sends the headers', async () => {
    const response = await sendRequest({ headers: { 'X-Device-Id': '42' } });

    expect(response.body).toMatchObject({ headers: { 'x-device-id': '42' } });
  });

  test('sends the body as JSON', async () => {
    const response = await sendRequest({ body: { title: 'Hello' } });

    expect(response.body).toMatchObject({
      headers: { 'content-type': 'application/json' },
      content: '{"title":"Hello"}',
    });
  });

  test('sends a file as the multipart field "file"', async () => {
    const response = await sendRequest({ file: ZIP_FILE });

    expect(response.body).toMatchObject({
      content: expect.stringMatching(/name="file".*Bytes of site\.zip/s),
    });
  });

  test('resolves for an error status', async () => {
    const response = await sendRequest({ path: '/conflict' });

    expect(response.status).toBe(409);
  });

  test('rejects as unreachable when the connection drops', async () => {
    await expect(sendRequest({ path: '/disconnect' })).rejects.toThrow(
      ApiUnreachableError,
    );
  });
});

describe('openSocket', () => {
  function openSocket(baseUrl: string) {
    const WebSocketMock = jest.fn();
    Object.assign(globalThis, { WebSocket: WebSocketMock });
    const listeners = {
      onOpen: jest.fn(),
      onMessage: jest.fn(),
      onClose: jest.fn(),
    };
    createAxiosApiClient({
      baseUrl,
      createFilePart: createNativeFilePart,
    }).openSocket('/events', listeners);
    return { WebSocketMock, listeners };
  }

  test.each([
    ['http://mynah.test', 'ws://mynah.test/events'],
    ['https://mynah.test/api', 'wss://mynah.test/api/events'],
  ])('connects from %s to %s', (baseUrl, expectedUrl) => {
    const { WebSocketMock } = openSocket(baseUrl);

    expect(WebSocketMock).toHaveBeenCalledWith(expectedUrl);
  });

  test('passes the text of a message to the listener', () => {
    const { WebSocketMock, listeners } = openSocket('https://mynah.test');

    WebSocketMock.mock.instances[0].onmessage({ data: 'Hello' });

    expect(listeners.onMessage).toHaveBeenCalledWith('Hello');
  });
});

test('a native file part has a percent-encoded file URI', () => {
  expect(createNativeFilePart(ZIP_FILE)).toEqual({
    uri: 'file:///cache/my%20site%20%231.zip',
    name: 'site.zip',
    type: 'application/zip',
  });
});
