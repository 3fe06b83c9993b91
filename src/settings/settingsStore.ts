import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createLoadingSlice, type LoadingSlice } from '../storage/loadingSlice';
import type { Stores } from '../storage/stores';
import { SETTINGS_KEY, settingsCollection, settingsSchema } from './schemas';
import type { Settings } from './schemas';

interface SettingsState extends LoadingSlice {
  settings: Settings;
  updateSettings(change: Partial<Settings>): Promise<void>;
}

export function createSettingsStore({
  records,
}: Stores): StoreApi<SettingsState> {
  const mutex = new Mutex();
  return createStore<SettingsState>((setState, getState) => ({
    ...createLoadingSlice(setState, async () => {
      const settings = await records.getRecord(
        settingsCollection,
        SETTINGS_KEY,
      );
      if (settings) {
        setState({ settings });
      }
    }),
    settings: settingsSchema.parse({}),
    updateSettings: change =>
      mutex.runExclusive(async () => {
        const settings = { ...getState().settings, ...change };
        await records.saveRecord(settingsCollection, SETTINGS_KEY, settings);
        setState({ settings });
      }),
  }));
}
