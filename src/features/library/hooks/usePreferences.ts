import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore } from '../../../storage/StoresContext';
import type { Preferences } from '../schemas';
import { createLibraryStore } from '../stores';

export function usePreferences(): Preferences {
  return useAppStore(createLibraryStore, state => state.preferences);
}

export function useUpdatePreferences(): (change: Partial<Preferences>) => void {
  return useAsyncAction(
    useAppStore(createLibraryStore, state => state.updatePreferences),
  ).run;
}
