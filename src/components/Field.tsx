import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { AppText } from './AppText';
import { Column } from './Stack';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the control's accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint beneath. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="supporting"
          color="danger"
        >
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** Returns the bordered box of a field's control. */
export function getControlStyle(
  colors: Colors,
  { hasError, isFocused }: { hasError: boolean; isFocused?: boolean },
): ViewStyle {
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return {
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: hasError ? colors.danger : validBorderColor,
    backgroundColor: hasError ? colors.dangerTint : colors.surface,
  };
}
