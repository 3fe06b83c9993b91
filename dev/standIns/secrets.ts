import { createStore, del, get, set } from 'idb-keyval';
import type { SecretStorage } from '../../src/services/types';

/** A browser has no keychain, so the values are stored unencrypted. */
export function createSecretStorage(): SecretStorage {
  const store = createStore('mynah-secrets', 'secrets');

  return {
    getSecret: async key => (await get<string>(key, store)) ?? null,
    setSecret: (key, value) => set(key, value, store),
    deleteSecret: key => del(key, store),
  };
}
