import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '../components/useConfirmDiscard';
import { useAppNavigation } from './useAppNavigation';

/** Asks before the screen closes with unsaved changes. Returns a function that closes it without asking. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
