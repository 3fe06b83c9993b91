import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStorage } from '../types';

export function createSecretStorage(): SecretStorage {
  return {
    async getSecret(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setSecret(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain did not store key "${key}"`);
      }
    },
    async deleteSecret(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
