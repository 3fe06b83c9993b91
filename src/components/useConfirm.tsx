import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { createId } from '../utils/createId';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';
import { useOverlays } from './OverlayProvider';

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { setOverlay, removeOverlay } = useOverlays();
  return useCallback(
    confirmation =>
      new Promise(resolve => {
        const id = createId();
        function handleAnswer(isConfirmed: boolean): void {
          removeOverlay(id);
          resolve(isConfirmed);
        }
        Keyboard.dismiss();
        setOverlay(
          id,
          <ConfirmDialog {...confirmation} onAnswer={handleAnswer} />,
        );
      }),
    [setOverlay, removeOverlay],
  );
}
