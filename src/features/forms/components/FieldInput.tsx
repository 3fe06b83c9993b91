import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DateField } from '../../../components/DateField';
import { Field } from '../../../components/Field';
import { Column, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import type { FormField, Answers, Inputs } from '../schemas';
import { ChoiceInput } from './ChoiceInput';
import { SelectableRow } from './SelectableRow';

// The numeric keypad of iOS has no minus sign.
const NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface FieldInputProps {
  field: FormField;
  control: Control<Inputs, unknown, Answers>;
}

/** The label and control that answer `field`. */
export function FieldInput({ field, control }: FieldInputProps): ReactNode {
  const { t } = useTranslation('forms');
  const { field: input, fieldState } = useController({
    control,
    name: field.id,
  });
  const { label, type } = field;
  const fieldProps = {
    label,
    isLabelHidden: true,
    error: fieldState.error?.message,
  };
  const requiredMark = field.required && (
    <AppText variant="metadata" color="textMuted">
      {t('field.required')}
    </AppText>
  );

  if (typeof input.value === 'boolean') {
    return (
      <Field {...fieldProps}>
        <SelectableRow
          role="checkbox"
          label={label}
          isChecked={input.value}
          hasError={fieldState.invalid}
          endContent={requiredMark}
          onPress={() => input.onChange(!input.value)}
        />
      </Field>
    );
  }
  const textProps = {
    ...fieldProps,
    value: input.value,
    onChangeText: input.onChange,
  };
  return (
    <Column gap={6}>
      <Row gap={12}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {requiredMark}
      </Row>
      {type === 'text' && (
        <TextField {...textProps} multiline style={styles.textInput} />
      )}
      {type === 'number' && (
        <TextField {...textProps} keyboardType={NUMBER_KEYBOARD} />
      )}
      {type === 'date' && (
        <DateField
          {...fieldProps}
          value={input.value || null}
          onChange={date => input.onChange(date ?? '')}
        />
      )}
      {type === 'choice' && (
        <ChoiceInput
          {...fieldProps}
          field={field}
          value={input.value}
          onChange={input.onChange}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  // Starts as tall as a single-line input, and grows with its text.
  textInput: { minHeight: 48 },
});
