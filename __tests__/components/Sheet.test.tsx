import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { Commands as textInputCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Sheet } from '../../src/components/Sheet';
import { TextField } from '../../src/components/TextField';
import { advanceTime, pressButton } from '../../test/renderApp';
import { ScreenProviders } from '../../test/ScreenProviders';

// The preset's mock omits the code that writes `value` back to the native view.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

function NoteSheet({ formatText = text => text }) {
  const [isOpen, setIsOpen] = useState(true);
  const [note, setNote] = useState('');
  return (
    isOpen && (
      <Sheet
        title="New note"
        hasUnsavedChanges={note !== ''}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          label="Note"
          value={note}
          onChangeText={text => setNote(formatText(text))}
        />
      </Sheet>
    )
  );
}

async function renderSheet(props = {}) {
  jest.useFakeTimers();
  render(<NoteSheet {...props} />, { wrapper: ScreenProviders });
  await advanceTime(0);
}

function typeNote(text) {
  fireEvent(screen.getByLabelText('Note'), 'change', {
    nativeEvent: { text, eventCount: 1 },
  });
}

async function emitDeviceEvent(name, event = {}) {
  await act(async () => DeviceEventEmitter.emit(name, event));
}

test('closes on Back', async () => {
  await renderSheet();

  await emitDeviceEvent('hardwareBackPress');

  expect(screen.queryByText('New note')).not.toBeOnTheScreen();
});

test('asks before Back discards typed text', async () => {
  await renderSheet();
  typeNote('Rice');

  await emitDeviceEvent('hardwareBackPress');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the typed text when Back dismisses the question', async () => {
  await renderSheet();
  typeNote('Rice');
  await pressButton('Close');

  await emitDeviceEvent('hardwareBackPress');

  expect(screen.getByLabelText('Note')).toHaveProp('text', 'Rice');
});

test('closes when the user chooses Discard', async () => {
  await renderSheet();
  typeNote('Rice');
  await pressButton('Close');

  await pressButton('Discard');

  expect(screen.queryByText('New note')).not.toBeOnTheScreen();
});

test('does not rewrite the native text while the user types', async () => {
  await renderSheet();
  const setNativeText = jest.spyOn(textInputCommands, 'setTextAndSelection');
  setNativeText.mockClear();

  typeNote('R');

  expect(setNativeText).not.toHaveBeenCalled();
});

test('restores the value when the owner refuses a change', async () => {
  await renderSheet({ formatText: text => text.replace(/\D/g, '') });

  typeNote('R');

  expect(screen.getByLabelText('Note')).toHaveProp('text', '');
});

test('scrolls the focused input above the keyboard', async () => {
  await renderSheet();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_ancestor, onSuccess) => onSuccess(16, 500, 358, 48),
  });
  fireEvent(screen.getByText('New note'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });

  await emitDeviceEvent('keyboardDidShow', {
    endCoordinates: { height: 300, screenY: 544 },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: 296,
    animated: false,
  });
});
