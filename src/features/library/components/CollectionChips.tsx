import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import type { CollectionId } from '../content/contentTypes';

export type CollectionFilter = CollectionId | 'all';

interface CollectionChipsProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  onChange(value: Value): void;
}

export function CollectionChips<Value extends CollectionFilter>({
  values,
  selectedValue,
  onChange,
}: CollectionChipsProps<Value>): ReactNode {
  const { t } = useTranslation('library');
  const getLabel = (value: CollectionFilter) => t(`collections.${value}`);
  return (
    <ChipRow>
      {values.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
