import { useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';
import type { DatePickerProps } from '../../src/services/types';

/** A test sets the text of `date-picker-input` to YYYY-MM-DD and presses the confirm button. */
export function FakeDatePicker({
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <View testID="date-picker">
      <TextInput
        testID="date-picker-input"
        accessibilityLabel={title}
        value={selectedValue}
        onChangeText={setSelectedValue}
      />
      <Pressable role="button" onPress={() => onCancel()}>
        <Text>{cancelLabel}</Text>
      </Pressable>
      <Pressable role="button" onPress={() => onConfirm(selectedValue)}>
        <Text>{confirmLabel}</Text>
      </Pressable>
    </View>
  );
}
