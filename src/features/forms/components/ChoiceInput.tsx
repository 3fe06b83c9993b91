import { useState, type ReactNode } from 'react';
import { Field, type FieldProps } from '../../../components/Field';
import { PickerField } from '../../../components/PickerField';
import { SearchableOptionSheet } from '../../../components/SearchableOptionSheet';
import { Column } from '../../../components/Stack';
import type { FormField } from '../schemas';
import { SelectableRow } from './SelectableRow';

/** A longer list opens in a searchable sheet. */
const MAX_INLINE_CHOICE_COUNT = 7;

interface ChoiceInputProps extends FieldProps {
  field: FormField;
  /** The empty string when nothing is chosen. */
  value: string;
  onChange(value: string): void;
}

export function ChoiceInput({
  field,
  value,
  onChange,
  ...fieldProps
}: ChoiceInputProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A stored answer stays on offer after its choice is removed from the field.
  const [initialValue] = useState(value);
  const choices = [...new Set([...field.choices, initialValue])].filter(
    Boolean,
  );

  if (choices.length > MAX_INLINE_CHOICE_COUNT) {
    return (
      <>
        <PickerField
          {...fieldProps}
          valueText={value || null}
          onPress={() => setIsSheetOpen(true)}
          onClear={() => onChange('')}
        />
        {isSheetOpen && (
          <SearchableOptionSheet
            title={field.label}
            options={choices.map(choice => ({
              label: choice,
              isSelected: choice === value,
              onPress: () => onChange(choice),
            }))}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </>
    );
  }
  return (
    <Field {...fieldProps}>
      <Column role="radiogroup" aria-label={field.label} gap={6}>
        {choices.map(choice => (
          <SelectableRow
            key={choice}
            role="radio"
            label={choice}
            isChecked={choice === value}
            hasError={Boolean(fieldProps.error)}
            onPress={() =>
              onChange(choice === value && !field.required ? '' : choice)
            }
          />
        ))}
      </Column>
    </Field>
  );
}
