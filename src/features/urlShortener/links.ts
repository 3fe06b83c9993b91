import { sortNewestFirst } from '../../utils/sortNewestFirst';
import { createQueryMatcher } from '../../utils/textSearch';
import type { ShortLink } from './schemas';

/** Returns `url` without its scheme and `www.`, for display only. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '');
}

/** Returns the links whose long or short URL matches `query`, newest first. */
export function findLinks(links: ShortLink[], query: string): ShortLink[] {
  const matchesQuery = createQueryMatcher(query);
  return sortNewestFirst(
    links.filter(link => matchesQuery(link.longUrl, link.shortUrl)),
  );
}
