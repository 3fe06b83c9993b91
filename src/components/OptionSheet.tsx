import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';

export interface OptionSheetProps {
  title: string;
  description?: string;
  options: Option[];
  onClose(): void;
}

/** A menu of actions or a short list of choices. Pressing an option closes the sheet first. */
export function OptionSheet({
  title,
  description,
  options,
  onClose,
}: OptionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {description ? (
        <AppText variant="supporting" color="textMuted">
          {description}
        </AppText>
      ) : null}
      <Column gap={8}>
        {options.map((option, index) => (
          <ClosingOptionRow key={index} option={option} onClose={onClose} />
        ))}
      </Column>
    </Sheet>
  );
}

export function ClosingOptionRow({
  option,
  onClose,
}: {
  option: Option;
  onClose(): void;
}): ReactNode {
  function handlePress(): void {
    onClose();
    option.onPress();
  }
  return <OptionRow {...option} onPress={handlePress} />;
}
