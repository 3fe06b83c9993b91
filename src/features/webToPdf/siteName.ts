export function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
