import { renderHook, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useAutosave } from '../../src/hooks/useAutosave';
import { advanceTime } from '../../test/renderApp';
import { ScreenProviders } from '../../test/ScreenProviders';

function renderScheduledSave() {
  jest.useFakeTimers();
  const { result, unmount } = renderHook(useAutosave, {
    wrapper: ScreenProviders,
  });
  const save = jest.fn(async () => {});
  result.current.scheduleSave(save);
  return { ...result.current, save, unmount };
}

test('skips a save that a later one replaces', async () => {
  const { save, scheduleSave } = renderScheduledSave();

  scheduleSave(async () => {});
  await advanceTime(300);

  expect(save).not.toHaveBeenCalled();
});

test('saves within 300 ms of the first edit while typing continues', async () => {
  const { save, scheduleSave } = renderScheduledSave();
  await advanceTime(200);

  scheduleSave(save);
  await advanceTime(100);

  expect(save).toHaveBeenCalledTimes(1);
});

test('saves at once on unmount', () => {
  const { save, unmount } = renderScheduledSave();

  unmount();

  expect(save).toHaveBeenCalledTimes(1);
});

test('saves at once when the app leaves the foreground', () => {
  const { save } = renderScheduledSave();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;

  handleStateChange('background');

  expect(save).toHaveBeenCalledTimes(1);
});

test('shows an error when a save fails', async () => {
  const { save } = renderScheduledSave();
  save.mockRejectedValueOnce(new Error('Write failed'));

  await advanceTime(300);

  expect(screen.getByText('That didn’t work. Try again.')).toBeOnTheScreen();
});

test('repeats a failed save on the next flush', async () => {
  const { save, flushSave } = renderScheduledSave();
  save.mockRejectedValueOnce(new Error('Write failed'));
  await advanceTime(300);

  await flushSave();

  expect(save).toHaveBeenCalledTimes(2);
});
