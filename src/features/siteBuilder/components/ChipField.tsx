import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Stack';

export interface ChoiceFieldProps<Value, OptionExtras = unknown> {
  label: string;
  hint?: string;
  options: ({ value: Value; label: string } & OptionExtras)[];
  selectedValue: Value;
  onChange(value: Value): void;
}

/** A choice of one among a few chips. */
export function ChipField<Value extends string>({
  options,
  selectedValue,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row
        isWrapping
        role="radiogroup"
        aria-label={fieldProps.label}
        style={styles.chips}
      >
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 8 } });
