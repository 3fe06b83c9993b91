import { useCallback } from 'react';
import { useToast } from '../components/ToastProvider';
import { useAppStore } from '../storage/StoresContext';
import type { Settings } from './schemas';
import { createSettingsStore } from './settingsStore';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useAppStore(createSettingsStore, state => state.settings[name]);
}

/** Returns a function that stores a change, and shows an error when the write fails. */
export function useUpdateSettings(): (change: Partial<Settings>) => void {
  const { showError } = useToast();
  const updateSettings = useAppStore(
    createSettingsStore,
    state => state.updateSettings,
  );
  return useCallback(
    change => void updateSettings(change).catch(showError),
    [updateSettings, showError],
  );
}
