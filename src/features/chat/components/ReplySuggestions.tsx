import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../../components/Chip';

interface ReplySuggestionsProps {
  suggestions?: string[];
  onSelect(text: string): void;
}

export function ReplySuggestions({
  suggestions = [],
  onSelect,
}: ReplySuggestionsProps): ReactNode {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {suggestions.map(text => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ChipRow>
  );
}
