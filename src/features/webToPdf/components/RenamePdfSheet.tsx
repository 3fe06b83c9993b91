import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useAppStore } from '../../../storage/StoresContext';
import { createPdfStore } from '../pdfStore';
import { pdfTitleSchema, type PdfDoc } from '../schemas';

interface RenamePdfSheetProps {
  pdf: PdfDoc;
  onClose(): void;
}

export function RenamePdfSheet({
  pdf,
  onClose,
}: RenamePdfSheetProps): ReactNode {
  const { t } = useTranslation(['webToPdf', 'common']);
  const updatePdf = useAppStore(createPdfStore, state => state.updatePdf);
  return (
    <TextPromptSheet
      title={t('rename.title')}
      field={{ label: t('rename.field'), selectTextOnFocus: true }}
      schema={pdfTitleSchema}
      initialText={pdf.title}
      submitLabel={t('common:save')}
      onSubmit={title => updatePdf(pdf.id, { title })}
      onClose={onClose}
    />
  );
}
