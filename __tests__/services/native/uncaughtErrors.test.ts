import { createUncaughtErrors } from '../../../src/services/native/uncaughtErrors';

function subscribeListener(listener) {
  jest.useFakeTimers();
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  createUncaughtErrors().subscribe(listener);
  return defaultHandler;
}

test('passes the error to the listener before the default handler', () => {
  const listener = jest.fn(async () => {});
  const defaultHandler = subscribeListener(listener);

  ErrorUtils.getGlobalHandler()('Failure', true);

  expect(listener).toHaveBeenCalledWith('Failure');
  expect(defaultHandler).not.toHaveBeenCalled();
});

test('calls the default handler when the listener times out', async () => {
  const defaultHandler = subscribeListener(() => new Promise(() => {}));

  ErrorUtils.getGlobalHandler()('Failure', true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(defaultHandler).toHaveBeenCalledWith('Failure', true);
});
