import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../hooks/useAsyncAction';
import { Button } from './Button';
import { Row } from './Stack';

interface SheetButtonsProps {
  /** Defaults to "Save". */
  submitLabel?: string;
  submitAction: AsyncAction<[]>;
  /** Omit it for a record that is not stored yet. */
  onDelete?(): void;
}

/** The Delete and Save buttons that end an editing sheet. */
export function SheetButtons({
  submitLabel,
  submitAction,
  onDelete,
}: SheetButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={10}>
      {onDelete && (
        <Button variant="danger" label={t('delete')} onPress={onDelete} />
      )}
      <Button
        isExpanded
        label={submitLabel ?? t('save')}
        isBusy={submitAction.isPending}
        onPress={submitAction.run}
      />
    </Row>
  );
}
