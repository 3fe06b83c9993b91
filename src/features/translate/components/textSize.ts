import type { TextStyle } from 'react-native';

const MAX_SHORT_TEXT_LENGTH = 120;

/** Returns a large size for a phrase and the body size for a longer passage. */
export function getTextSize(text: string): TextStyle {
  return text.length <= MAX_SHORT_TEXT_LENGTH
    ? { fontSize: 21, lineHeight: 30 }
    : { fontSize: 16, lineHeight: 24 };
}
