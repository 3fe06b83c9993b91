import { getLoadedState } from '../storage/loadingSlice';
import type { Stores } from '../storage/stores';
import { createSettingsStore } from './settingsStore';

/**
 * Stores the phone's currency unless one is already stored. Call it before storing
 * an amount, so that a later change of the phone's region cannot relabel that amount.
 */
export async function persistCurrencyCode(stores: Stores): Promise<void> {
  const { settings, updateSettings } = await getLoadedState(
    stores,
    createSettingsStore,
  );
  if (settings.currencyCode === null) {
    await updateSettings({
      currencyCode: stores.services.locale.getCurrencyCode(),
    });
  }
}
