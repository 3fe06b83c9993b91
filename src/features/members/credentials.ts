import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OperationOptions } from '../../api/apiTypes';
import {
  createLoadingSlice,
  getLoadedState,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { createId } from '../../utils/createId';
import {
  CREDENTIALS_SECRET_KEY,
  credentialsSchema,
  type Credentials,
} from './schemas';

const SECRET_BYTE_COUNT = 32;

/** Provided by the react-native-get-random-values polyfill. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

interface CredentialsState extends LoadingSlice {
  credentials: Credentials | null;
  /** Returns the stored credentials, first creating them if there are none. */
  ensureCredentials(): Promise<Credentials>;
  deleteCredentials(): Promise<void>;
}

/** Keeps the keychain entry in memory, because each keychain read decrypts in hardware. */
function createCredentialsStore({
  services: { secrets },
}: Stores): StoreApi<CredentialsState> {
  return createStore<CredentialsState>((setState, getState) => ({
    ...createLoadingSlice(setState, async () => {
      const json = await secrets.getSecret(CREDENTIALS_SECRET_KEY);
      if (json !== null) {
        setState({ credentials: credentialsSchema.parse(JSON.parse(json)) });
      }
    }),
    credentials: null,
    async ensureCredentials() {
      const credentials = getState().credentials ?? generateCredentials();
      await secrets.setSecret(
        CREDENTIALS_SECRET_KEY,
        JSON.stringify(credentials),
      );
      setState({ credentials });
      return credentials;
    },
    async deleteCredentials() {
      await secrets.deleteSecret(CREDENTIALS_SECRET_KEY);
      setState({ credentials: null });
    },
  }));
}

export function loadCredentials(stores: Stores): Promise<CredentialsState> {
  return getLoadedState(stores, createCredentialsStore);
}

export function generateCredentials(): Credentials {
  const bytes = crypto.getRandomValues(new Uint8Array(SECRET_BYTE_COUNT));
  const hexPairs = Array.from(bytes, byte =>
    byte.toString(16).padStart(2, '0'),
  );
  return { deviceId: createId(), secret: hexPairs.join('') };
}

export function getCredentialHeaders({
  deviceId,
  secret,
}: Credentials): OperationOptions<'getOwnProfile'>['headers'] {
  return { 'X-Device-Id': deviceId, 'X-Device-Secret': secret };
}
