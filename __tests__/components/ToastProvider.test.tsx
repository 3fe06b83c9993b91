import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../src/components/ToastProvider';
import { advanceTime, pressButton } from '../../test/renderApp';
import { ScreenProviders } from '../../test/ScreenProviders';

function renderToast(message, options = {}) {
  jest.useFakeTimers();
  const { result } = renderHook(useToast, { wrapper: ScreenProviders });
  act(() => result.current.showToast(message, options));
  return result.current;
}

test('hides a message after 3 seconds', async () => {
  renderToast('Copied');

  await advanceTime(3000);

  expect(screen.queryByText('Copied')).not.toBeOnTheScreen();
});

test('restarts the timeout for a new message', async () => {
  const { showToast } = renderToast('Copied');
  await advanceTime(2000);

  act(() => showToast('Saved'));
  await advanceTime(2000);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('announces the message to a screen reader', () => {
  renderToast('Exported');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Exported',
  );
});

test('still offers Undo after 6 seconds', async () => {
  const onUndo = jest.fn(async () => {});
  renderToast('Task deleted', { onUndo });
  await advanceTime(6000);

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('shows an error when Undo fails', async () => {
  renderToast('Task deleted', {
    onUndo: () => Promise.reject(new Error('Write failed')),
  });

  await pressButton('Undo');

  expect(screen.getByText('That didn’t work. Try again.')).toBeOnTheScreen();
});
