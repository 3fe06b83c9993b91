import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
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
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useOptimisticText({ value, onChangeText });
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
        {...textProps}
        aria-label={label}
        accessibilityHint={error || hint}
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

type TextProps = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Holds the typed text for one commit, because `Overlay` delivers the new
 * `value` one commit late. `TextInput` would otherwise write the old value back
 * to the native view, which moves the caret and interrupts the keyboard's composition.
 */
function useOptimisticText({ value, onChangeText }: TextProps): TextProps {
  const [typedText, setTypedText] = useState<string>();
  useLayoutEffect(() => setTypedText(undefined), [typedText]);
  return {
    value: value === undefined ? undefined : (typedText ?? value),
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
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
