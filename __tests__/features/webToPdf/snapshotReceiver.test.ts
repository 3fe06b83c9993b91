import {
  createSnapshotReceiver,
  MAX_SNAPSHOT_LENGTH,
} from '../../../src/features/webToPdf/conversion/snapshotReceiver';
import { buildSnapshot } from '../../../test/webToPdfRecords';

function buildChunk(index: number, text = 'text') {
  return { type: 'chunk', index, text };
}

function buildCompletion(chunkCount: number, overrides = {}) {
  return { type: 'complete', chunkCount, details: buildSnapshot(overrides) };
}

function receiveMessages(messages, token = 'token') {
  const listener = {
    onLoad: jest.fn(),
    onSnapshot: jest.fn(),
    onError: jest.fn(),
  };
  const handleMessage = createSnapshotReceiver('token', listener);
  messages.forEach(message => handleMessage(token + JSON.stringify(message)));
  return listener;
}

test('joins the chunks in order', () => {
  const { onSnapshot } = receiveMessages([
    buildChunk(0, '<p>Ra'),
    buildChunk(1, 'in</p>'),
    buildCompletion(2),
  ]);

  expect(onSnapshot).toHaveBeenCalledWith(
    buildSnapshot({ html: '<p>Rain</p>' }),
  );
});

test('ignores a message without the token', () => {
  const { onLoad, onError } = receiveMessages([{ type: 'loaded' }], 'other');

  expect(onLoad).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test.each([
  ['a skipped chunk', [buildChunk(1)]],
  ['a missing last chunk', [buildChunk(0), buildCompletion(2)]],
  [
    'a URL that is not http or https',
    [buildChunk(0), buildCompletion(1, { url: 'about:blank' })],
  ],
  ['an unknown message', [{ type: 'other' }]],
])('reports %s as an error', (_name, messages) => {
  const { onSnapshot, onError } = receiveMessages(messages);

  expect(onError).toHaveBeenCalled();
  expect(onSnapshot).not.toHaveBeenCalled();
});

test('refuses a snapshot over the length limit', () => {
  const { onError } = receiveMessages([
    buildChunk(0, 'a'.repeat(MAX_SNAPSHOT_LENGTH)),
    buildChunk(1, 'a'),
  ]);

  expect(onError.mock.calls).toMatchObject([[{ reason: 'pageTooLarge' }]]);
});
