/** Orders by code unit. Unlike `localeCompare`, it makes no native call on Hermes, so long lists sort quickly. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
