import { normalizeSearchText } from '../../utils/textSearch';

const PREFIX_LENGTH = 3;
const FALLBACK_PREFIX = 'SKU';
const SERIAL_DIGIT_COUNT = 3;

/** Returns the form in which SKUs are compared. */
export function normalizeSku(sku: string): string {
  return sku.trim().normalize().toUpperCase();
}

/** Returns a function that derives an unused SKU, such as RIC-001, from a name. `usedSkus` are normalised. */
export function createSkuGenerator(
  usedSkus: Pick<ReadonlySet<string>, 'has'>,
): (name: string) => string {
  const lastSerials = new Map<string, number>();
  return name => {
    const letters = normalizeSearchText(name).replace(/[^a-z]/g, '');
    const prefix =
      letters.slice(0, PREFIX_LENGTH).toUpperCase() || FALLBACK_PREFIX;
    let serial = lastSerials.get(prefix) ?? 0;
    let sku: string;
    do {
      serial += 1;
      sku = `${prefix}-${String(serial).padStart(SERIAL_DIGIT_COUNT, '0')}`;
    } while (usedSkus.has(sku));
    lastSerials.set(prefix, serial);
    return sku;
  };
}
