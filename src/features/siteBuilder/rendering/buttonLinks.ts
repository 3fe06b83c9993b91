import { z } from 'zod';
import { webAddressSchema } from '../../../utils/webAddress';
import type { ButtonLink } from '../schemas';

const emailSchema = z.email();

/** Returns the URL of a link that leaves the site, or null when `target` is invalid for `kind`. */
export function getExternalUrl(
  kind: Exclude<ButtonLink['kind'], 'page'>,
  target: string,
): string | null {
  switch (kind) {
    case 'url':
      return webAddressSchema.safeParse(target).data ?? null;
    case 'email': {
      const address = emailSchema.safeParse(target.trim()).data;
      return address ? `mailto:${address}` : null;
    }
    case 'phone': {
      const number = normalizePhoneNumber(target);
      return /^\+?\d{3,15}$/.test(number) ? `tel:${number}` : null;
    }
    case 'whatsApp': {
      // Without an explicit country code, wa.me would open a number in another country.
      const digits = /^(?:\+|00)([1-9]\d{6,14})$/.exec(
        normalizePhoneNumber(target),
      )?.[1];
      return digits ? `https://wa.me/${digits}` : null;
    }
  }
}

/** Removes separators, direction marks and the "(0)" after a country code, and converts Arabic digits. */
function normalizePhoneNumber(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/(\d)\s*\(0\)/, '$1')
    .replace(/[\s\p{Pd}\p{Cf}().]/gu, '');
}
