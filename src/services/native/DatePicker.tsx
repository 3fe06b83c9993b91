import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../types';
import { DatePickerDialog } from './DatePickerDialog';

function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

// The library's component resets the selection whenever a callback prop changes, so this uses the imperative API.
function AndroidDatePicker({
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(formatCalendarDate(date)),
      onDismiss: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, confirmLabel, cancelLabel]);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DatePickerDialog
      {...props}
      renderInput={(value, onChange) => (
        <DateTimePicker
          mode="date"
          display="inline"
          value={parseISO(value)}
          onValueChange={(_event, date) => onChange(formatCalendarDate(date))}
        />
      )}
    />
  );
}

export const DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
