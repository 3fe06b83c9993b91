import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RenderedPdf } from '../../services/webTypes';
import {
  createRecordListSlice,
  type RecordListSlice,
} from '../../storage/recordListSlice';
import type { Stores } from '../../storage/stores';
import { createId } from '../../utils/createId';
import { pdfCollection, type PdfDoc } from './schemas';

interface PdfState extends RecordListSlice<PdfDoc> {
  /** Moves `file` into app storage and records it. A failure leaves no file and no record. */
  addPdf(
    file: RenderedPdf,
    source: Pick<PdfDoc, 'title' | 'sourceUrl'>,
  ): Promise<PdfDoc>;
  updatePdf(
    id: string,
    change: Partial<Pick<PdfDoc, 'title' | 'lastPageNumber'>>,
  ): Promise<void>;
  deletePdf(pdf: PdfDoc): Promise<void>;
}

export function createPdfStore({
  records,
  storedFiles,
  services: { files },
}: Stores): StoreApi<PdfState> {
  return createStore<PdfState>((setState, getState) => ({
    ...createRecordListSlice(records, pdfCollection, setState, getState),

    async addPdf({ path, pageCount }, source) {
      let fileUri: string | undefined;
      try {
        const byteCount = await files.getFileSize(path);
        fileUri = await storedFiles.importFile(path, 'pdf');
        const pdf: PdfDoc = {
          ...source,
          id: createId(),
          fileUri,
          pages: pageCount,
          byteCount,
          lastPageNumber: 1,
          createdAt: new Date().toISOString(),
        };
        await getState().saveRecord(pdf);
        return pdf;
      } catch (error) {
        await files.deletePath(fileUri ? storedFiles.getPath(fileUri) : path);
        throw error;
      }
    },

    updatePdf: (id, change) =>
      getState().updateRecord(id, pdf => ({ ...pdf, ...change })),

    async deletePdf({ id, fileUri }) {
      // In this order, an interruption cannot leave a record without its file.
      await getState().deleteRecord(id);
      await storedFiles.deleteFile(fileUri);
    },
  }));
}
