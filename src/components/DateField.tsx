import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../i18n/formatters';
import { useServices } from '../services/ServicesContext';
import { getCalendarDate, parseCalendarDate } from '../utils/calendarDate';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** A calendar date, as YYYY-MM-DD. */
  value: string | null;
  onChange(value: string | null): void;
}

export function DateField({
  value,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value === null ? null : formatDate(parseCalendarDate(value))}
        placeholder={t('chooseDate')}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange(null)}
      />
      {isPickerOpen && (
        <DatePicker
          value={value ?? getCalendarDate(new Date())}
          title={fieldProps.label}
          confirmLabel={t('done')}
          cancelLabel={t('cancel')}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
