import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import type { DatePickerProps } from '../types';

interface DatePickerSheetProps extends DatePickerProps {
  renderInput(value: string, onChange: (value: string) => void): ReactNode;
}

/** Presents an inline date input in a sheet, and reports its value only on confirmation. */
export function DatePickerSheet({
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  renderInput,
}: DatePickerSheetProps): ReactNode {
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet title={title} onClose={onCancel}>
      {renderInput(selectedValue, setSelectedValue)}
      <Row gap={8}>
        <Button
          isExpanded
          variant="secondary"
          label={cancelLabel}
          onPress={onCancel}
        />
        <Button
          isExpanded
          label={confirmLabel}
          isDisabled={selectedValue === ''}
          onPress={() => onConfirm(selectedValue)}
        />
      </Row>
    </Sheet>
  );
}
