/** Replaced with a validated string literal by scripts/inlineServerAddress.js. */
declare const __MYNAH_API_URL__: string;

/** Returns the server address that this bundle was built with, with no trailing slash. */
export function getServerAddress(): string {
  return __MYNAH_API_URL__;
}
