import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../types';

export function createClipboard(): Clipboard {
  return { copyText: text => SystemClipboard.setString(text) };
}
