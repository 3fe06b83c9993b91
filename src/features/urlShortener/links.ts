import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { createQueryMatcher } from '../../utils/textSearch';
import type { ShortLink } from './schemas';

/** Returns `url` without its scheme and `www.`, for display only. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '');
}

/** Splits `url` for display into its host and everything after the host. */
export function splitUrl(url: string): { host: string; remainder: string } {
  const text = formatUrl(url);
  const host = text.replace(/[/?#].*/, '');
  return { host, remainder: text.slice(host.length).replace(/^\//, '') };
}

/** Returns the links whose long or short URL matches `query`, newest first. */
export function findLinks(links: ShortLink[], query: string): ShortLink[] {
  const matchesQuery = createQueryMatcher(query);
  return sortNewestFirst(
    links.filter(link => matchesQuery(link.longUrl, link.shortUrl)),
  );
}
