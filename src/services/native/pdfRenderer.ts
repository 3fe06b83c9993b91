import { generatePDF } from 'react-native-html-to-pdf';
import { lightColors } from '../../theme/colors';
import { createId } from '../../utils/createId';
import type { FileSystem } from '../fileTypes';
import type { PdfRenderer } from '../webTypes';

export function createPdfRenderer(files: FileSystem): PdfRenderer {
  /** Android creates `<fileName><random digits>.pdf` before it prints, and keeps it on failure. */
  async function deletePartialFile(fileName: string): Promise<void> {
    const names = await files.listDirectory(files.cacheDirectory);
    const partialName = names.find(name => name.startsWith(fileName));
    if (partialName) {
      await files.deletePath(`${files.cacheDirectory}/${partialName}`);
    }
  }

  return {
    async renderPdf({ html, baseUrl, paper }) {
      const fileName = createId();
      try {
        const { filePath, numberOfPages } = await generatePDF({
          html,
          fileName,
          baseURL: baseUrl,
          width: paper.width,
          height: paper.height,
          // Only iOS reads the remaining options. Its default paper is beige.
          padding: paper.margin,
          bgColor: lightColors.surface,
        });
        // `numberOfPages` is typed as a number, but both platforms return a string.
        return { path: filePath, pageCount: Number(numberOfPages) };
      } catch (error) {
        await deletePartialFile(fileName);
        throw error;
      }
    },
  };
}
