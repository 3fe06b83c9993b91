import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastProvider';
import { useServices } from '../services/ServicesContext';

/** Returns a function that copies text and confirms it with a haptic and a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const { showToast } = useToast();
  return useCallback(
    text => {
      clipboard.copyText(text);
      haptics.triggerLightImpact();
      showToast(t('copied'));
    },
    [clipboard, haptics, showToast, t],
  );
}
