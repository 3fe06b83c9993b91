import { z } from 'zod';
import { i18n } from '../i18n/i18n';

const MAX_WEB_ADDRESS_LENGTH = 8000;

const SCHEME_PATTERN = /^https?:\/\//i;
/** A domain name or an IPv4 address, with an optional port, at the start of an address. */
const BARE_HOST_PATTERN =
  /^([^/?#:@]+\.\p{L}[^/?#:@.]+|\d+(\.\d+){3})(:\d+)?([/?#]|$)/u;
/** `URL` would silently repair spaces, control characters, backslashes and extra slashes. */
const WELL_FORMED_PATTERN =
  /^https?:\/\/[^\s\p{Cc}/\\?#]+([/?#][^\s\p{Cc}]*)?$/u;

function completeAddress(text: string): string {
  return BARE_HOST_PATTERN.test(text)
    ? `https://${text}`
    : text.replace(SCHEME_PATTERN, scheme => scheme.toLowerCase());
}

/** Returns whether `address` is a complete, valid http or https URL. */
export function isWebAddress(address: string): boolean {
  try {
    // `URL` accepts a host name with an empty label, such as "example..com".
    const hasEmptyLabel = /^\.|\.\./.test(new URL(address).hostname);
    return WELL_FORMED_PATTERN.test(address) && !hasEmptyLabel;
  } catch {
    return false;
  }
}

const lengthCheck = z.maxLength(MAX_WEB_ADDRESS_LENGTH, {
  abort: true,
  error: () =>
    i18n.t('validation.maxLength', { limit: MAX_WEB_ADDRESS_LENGTH }),
});

/**
 * An http or https URL as a user types it. The output is trimmed, has a lowercase scheme, and
 * starts with `https://` when the input starts with a host. Every other character is kept.
 */
export const webAddressSchema = z
  .string()
  .trim()
  .min(1, { abort: true, error: () => i18n.t('webAddress.required') })
  .check(lengthCheck)
  .overwrite(completeAddress)
  // Completion adds characters.
  .check(lengthCheck)
  .refine(isWebAddress, { error: () => i18n.t('webAddress.invalid') });
