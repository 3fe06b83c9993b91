import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

export function createStorage(): KeyValueStorage {
  // The default export is the legacy store: capped at 6 MB on Android and not atomic on iOS.
  return { openDatabase: createAsyncStorage };
}
