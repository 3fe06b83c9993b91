import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { parseDecimal } from '../../../utils/parseDecimal';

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
  const pageNumberSchema = z.int().min(1).max(pageCount);
  const schema = z
    .string()
    .refine(
      text => pageNumberSchema.safeParse(parseDecimal(text)).success,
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
      onSubmit={async text =>
        onSubmit(pageNumberSchema.parse(parseDecimal(text)))
      }
      onClose={onClose}
    />
  );
}
