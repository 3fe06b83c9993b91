import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useConfirm } from '../../components/useConfirm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppStore, useStores } from '../../storage/StoresContext';
import { createFileName } from '../../utils/fileName';
import { PdfMenuSheet } from './components/PdfMenuSheet';
import { RenamePdfSheet } from './components/RenamePdfSheet';
import { createPdfStore } from './pdfStore';
import type { PdfDoc } from './schemas';

export interface PdfActions {
  openMenu(pdf: PdfDoc): void;
  sharePdf(pdf: PdfDoc): void;
  /** Asks first, because the file cannot be created again offline. */
  deletePdf(pdf: PdfDoc): void;
  /** The open menu or prompt, which the caller renders. */
  sheets: ReactNode;
}

export function usePdfActions(onDeleted?: () => void): PdfActions {
  const { t } = useTranslation(['webToPdf', 'common']);
  const { services, storedFiles } = useStores();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const deleteRecord = useAppStore(createPdfStore, state => state.deleteRecord);
  const [menuPdf, setMenuPdf] = useState<PdfDoc | null>(null);
  const [renamedPdf, setRenamedPdf] = useState<PdfDoc | null>(null);

  const shareAction = useAsyncAction((pdf: PdfDoc) =>
    services.sharing.shareFile({
      path: storedFiles.getPath(pdf.fileUri),
      fileName: createFileName(pdf.title, 'pdf'),
      mimeType: 'application/pdf',
    }),
  );
  const deleteAction = useAsyncAction(async (pdf: PdfDoc) => {
    const isConfirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message', { title: pdf.title }),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(pdf.id);
      onDeleted?.();
      showToast(t('common:deleted', { name: pdf.title }));
    }
  });

  return {
    openMenu: setMenuPdf,
    sharePdf: shareAction.run,
    deletePdf: deleteAction.run,
    sheets: (
      <>
        {menuPdf && (
          <PdfMenuSheet
            pdf={menuPdf}
            onShare={() => shareAction.run(menuPdf)}
            onRename={() => setRenamedPdf(menuPdf)}
            onDelete={() => deleteAction.run(menuPdf)}
            onClose={() => setMenuPdf(null)}
          />
        )}
        {renamedPdf && (
          <RenamePdfSheet
            pdf={renamedPdf}
            onClose={() => setRenamedPdf(null)}
          />
        )}
      </>
    ),
  };
}
