import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { Field, getControlStyle, type FieldProps } from './Field';
import { useInputAppearance } from './useInputAppearance';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputAppearance = useInputAppearance([
    getControlStyle(colors, { hasError: Boolean(error), isFocused }),
    inputProps.multiline && styles.multiline,
    style,
  ]);
  // A sheet rises above the keyboard only while it knows of a focused input.
  const sheetKeyboardState =
    useBottomSheetInternal(true)?.animatedKeyboardState;
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      <TextInput
        {...inputAppearance}
        aria-label={label}
        onFocus={event => {
          const { target } = event.nativeEvent;
          sheetKeyboardState?.set(state => ({ ...state, target }));
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    paddingTop: 13,
    paddingBottom: 13,
    verticalAlign: 'top',
  },
});
