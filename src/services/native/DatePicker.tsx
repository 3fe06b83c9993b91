import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { getCalendarDate, parseCalendarDate } from '../../utils/calendarDate';
import type { DatePickerProps } from '../types';
import { DatePickerSheet } from './DatePickerSheet';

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
      value: parseCalendarDate(value),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(getCalendarDate(date)),
      onDismiss: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, confirmLabel, cancelLabel]);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();

  return (
    <DatePickerSheet
      {...props}
      renderInput={(value, onChange) => (
        <DateTimePicker
          mode="date"
          display="inline"
          locale={i18n.language}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.link}
          style={styles.calendar}
          value={parseCalendarDate(value)}
          onValueChange={(_event, date) => onChange(getCalendarDate(date))}
        />
      )}
    />
  );
}

export const DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
