import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../../src/i18n/i18n';
import { DatePicker } from '../../../src/services/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../../../src/components/Sheet', () => ({ Sheet: 'Sheet' }));

const props = {
  value: '2027-03-01',
  title: 'Due date',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

const androidDriver = {
  getOptions: () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0],
  confirmDate: date => androidDriver.getOptions().onValueChange({}, date),
  cancelSelection: () => androidDriver.getOptions().onDismiss(),
};
const iosDriver = {
  getOptions: () => screen.UNSAFE_getByType('RNDateTimePicker').props,
  confirmDate(date) {
    fireEvent(
      screen.UNSAFE_getByType('RNDateTimePicker'),
      'valueChange',
      {},
      date,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  cancelSelection: () =>
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
};
const driver = Platform.select({ android: androidDriver, ios: iosDriver });

beforeEach(() => {
  jest.clearAllMocks();
  render(<DatePicker {...props} />);
});

test('opens at the start of the given date in the local timezone', () => {
  expect(driver.getOptions().value).toEqual(new Date(2027, 2, 1));
});

test.each([0, 23])('confirms the local calendar date at hour %i', hour => {
  driver.confirmDate(new Date(2027, 2, 15, hour));

  expect(props.onConfirm.mock.calls).toEqual([['2027-03-15']]);
});

test('reports a cancellation', () => {
  driver.cancelSelection();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('calls the callback of the latest render', () => {
  const onConfirm = jest.fn();
  screen.rerender(<DatePicker {...props} onConfirm={onConfirm} />);

  driver.confirmDate(new Date(2027, 2, 15));

  expect(onConfirm).toHaveBeenCalledWith('2027-03-15');
});

if (Platform.OS === 'android') {
  test('does not reopen the system dialog when a callback changes', () => {
    screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the system dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
