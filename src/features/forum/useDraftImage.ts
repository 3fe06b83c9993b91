import { useEffect, useRef, useState } from 'react';
import { useToast } from '../../components/ToastProvider';
import { useImagePicker } from '../../hooks/useImagePicker';
import { useStores } from '../../storage/StoresContext';

/** Narrower than the picker's limit, since every reader pays for the download. */
const MAX_ATTACHMENT_WIDTH = 1280;

interface DraftImage {
  fileName: string | null;
  isDenied: boolean;
  openPicker(): Promise<void>;
  removeImage(): void;
  /** Clears the draft and keeps the file, which a stored record now owns. */
  releaseImage(): void;
}

/** Holds the image of a reply being written. Its file is deleted when it is replaced, removed or abandoned. */
export function useDraftImage(): DraftImage {
  const { storedFiles } = useStores();
  const { showError } = useToast();
  const [fileName, setFileName] = useState<string | null>(null);
  const releasedFileName = useRef<string | null>(null);
  const { openPicker, isDenied } = useImagePicker(
    async image => setFileName(image.fileName),
    MAX_ATTACHMENT_WIDTH,
  );

  useEffect(
    () => () => {
      if (fileName !== null && fileName !== releasedFileName.current) {
        storedFiles.deleteFile(fileName).catch(showError);
      }
    },
    [fileName, storedFiles, showError],
  );

  return {
    fileName,
    isDenied,
    openPicker,
    removeImage: () => setFileName(null),
    releaseImage() {
      releasedFileName.current = fileName;
      setFileName(null);
    },
  };
}
