import { useTheme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../types';

interface DatePickerDialogProps extends DatePickerProps {
  renderInput(value: string, onChange: (value: string) => void): ReactElement;
}

/** Presents an inline date input modally, and reports its value only on confirmation. */
export function DatePickerDialog({
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  renderInput,
}: DatePickerDialogProps): ReactElement {
  const { colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <Text role="heading" style={{ color: colors.text }}>
            {title}
          </Text>
          {renderInput(selectedValue, setSelectedValue)}
          <Button title={cancelLabel} onPress={onCancel} />
          <Button
            title={confirmLabel}
            disabled={!selectedValue}
            onPress={() => onConfirm(selectedValue)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: 340,
    padding: 16,
    gap: 12,
    borderRadius: 16,
  },
});
