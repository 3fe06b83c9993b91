import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextPromptSheet } from '../../../components/TextPromptSheet';

interface GoToPageSheetProps {
  pageCount: number;
  onSubmit(pageNumber: number): void;
  onClose(): void;
}

export function GoToPageSheet({
  pageCount,
  onSubmit,
  onClose,
}: GoToPageSheetProps): ReactNode {
  const { t } = useTranslation('webToPdf');
  const rangeHint = t('goToPage.range', { pageCount });
  const schema = z
    .string()
    .trim()
    .refine(
      text =>
        /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= pageCount,
      rangeHint,
    );
  return (
    <TextPromptSheet
      title={t('goToPage.title')}
      field={{
        label: t('goToPage.field'),
        hint: rangeHint,
        inputMode: 'numeric',
      }}
      schema={schema}
      submitLabel={t('goToPage.submit')}
      onSubmit={async text => onSubmit(Number(text))}
      onClose={onClose}
    />
  );
}
