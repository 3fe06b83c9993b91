const MODULUS = 2 ** 31 - 1;

/** Returns a polynomial hash. Stored conversation states depend on its values. */
export function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 131 + text.charCodeAt(index)) % MODULUS;
  }
  return hash;
}
