import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RenderedPdf } from '../../services/webTypes';
import { createFileOwningListSlice } from '../../storage/fileOwningListSlice';
import type { RecordListSlice } from '../../storage/recordListSlice';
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
}

export function createPdfStore(stores: Stores): StoreApi<PdfState> {
  const { storedFiles } = stores;
  const { files } = stores.services;
  return createStore<PdfState>((setState, getState) => ({
    ...createFileOwningListSlice(stores, pdfCollection, setState, getState),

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
  }));
}
