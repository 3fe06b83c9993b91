import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWrite } from '../storage/collection';
import { createLoadingSlice, type LoadingSlice } from '../storage/loadingSlice';
import type { Stores } from '../storage/stores';
import {
  consentsCollection,
  DEFAULT_SETTINGS,
  SETTINGS_KEY,
  settingsCollection,
} from './schemas';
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
      setState({
        settings: {
          ...DEFAULT_SETTINGS,
          ...(await records.getRecord(settingsCollection, SETTINGS_KEY)),
          ...(await records.getRecord(consentsCollection, SETTINGS_KEY)),
        },
      });
    }),
    settings: DEFAULT_SETTINGS,
    updateSettings: change =>
      mutex.runExclusive(async () => {
        await getState().ensureLoaded();
        const settings = { ...getState().settings, ...change };
        await records.saveGroup([
          createWrite(settingsCollection, SETTINGS_KEY, settings),
          createWrite(consentsCollection, SETTINGS_KEY, settings),
        ]);
        setState({ settings });
      }),
  }));
}
