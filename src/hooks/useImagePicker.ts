import { useState } from 'react';
import { useStores } from '../storage/StoresContext';
import { pickImage, type PickedImage } from '../utils/pickImage';
import { useAsyncAction } from './useAsyncAction';

interface ImagePickerState {
  openPicker(): Promise<void>;
  isPending: boolean;
  /** Whether the last attempt was refused photo access. */
  isDenied: boolean;
}

/** `onPick` takes ownership of the stored file. */
export function useImagePicker(
  onPick: (image: PickedImage) => Promise<void>,
  maxWidth?: number,
): ImagePickerState {
  const stores = useStores();
  const [isDenied, setIsDenied] = useState(false);
  const { run, isPending } = useAsyncAction(async () => {
    const result = await pickImage(stores, maxWidth);
    setIsDenied(result.status === 'denied');
    if (result.status === 'picked') {
      await onPick(result);
    }
  });
  return { openPicker: run, isPending, isDenied };
}
