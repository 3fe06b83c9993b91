import type { CSSProperties, ReactNode } from 'react';
import { DatePickerSheet } from '../../src/services/native/DatePickerSheet';
import type { DatePickerProps } from '../../src/services/types';
import { RADIUS } from '../../src/theme/layout';
import { useTheme } from '../../src/theme/ThemeProvider';
import { FONTS } from '../../src/theme/typography';

export function DatePicker(props: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const inputStyle: CSSProperties = {
    padding: 14,
    border: `1px solid ${colors.border}`,
    borderRadius: RADIUS.input,
    background: colors.surface,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `16px ${FONTS.regular}`,
  };

  return (
    <DatePickerSheet
      {...props}
      renderInput={(_selectedValue, onChange) => (
        // Uncontrolled, because assigning `value` discards a partly typed date.
        <input
          type="date"
          max="9999-12-31"
          data-testid="date-picker-input"
          aria-label={props.title}
          defaultValue={props.value}
          onChange={event => onChange(event.target.value)}
          style={inputStyle}
        />
      )}
    />
  );
}
