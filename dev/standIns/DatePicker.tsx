import type { ReactElement } from 'react';
import { DatePickerDialog } from '../../src/services/native/DatePickerDialog';
import type { DatePickerProps } from '../../src/services/types';

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <DatePickerDialog
      {...props}
      renderInput={(value, onChange) => (
        <input
          type="date"
          max="9999-12-31"
          aria-label={props.title}
          value={value}
          onChange={event => onChange(event.target.value)}
        />
      )}
    />
  );
}
