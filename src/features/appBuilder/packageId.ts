import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import { normalizeSearchText } from '../../utils/textSearch';

const MAX_PACKAGE_ID_LENGTH = 150;
const MAX_SEGMENT_LENGTH = 24;
const MAX_HOST_SEGMENT_COUNT = 4;
const PACKAGE_ID_PATTERN = /^[a-z]\w*(\.[a-z]\w*)+$/i;

/** Java's keywords and literals, and its own package. Each segment becomes a Java package name. */
const RESERVED_WORDS = new Set(
  (
    'abstract assert boolean break byte case catch char class const continue default do double ' +
    'else enum extends false final finally float for goto if implements import instanceof int ' +
    'interface java long native new null package private protected public return short static ' +
    'strictfp super switch synchronized this throw throws transient true try void volatile while'
  ).split(' '),
);

function findReservedWord(packageId: string): string | undefined {
  return packageId.split('.').find(segment => RESERVED_WORDS.has(segment));
}

export const packageIdSchema = z
  .string()
  .trim()
  .max(MAX_PACKAGE_ID_LENGTH)
  .regex(PACKAGE_ID_PATTERN, {
    error: () => i18n.t('appBuilder:packageId.invalid'),
  })
  .refine(packageId => findReservedWord(packageId) === undefined, {
    error: ({ input }) =>
      i18n.t('appBuilder:packageId.reserved', {
        word: findReservedWord(String(input)),
      }),
  });

interface PackageIdSource {
  /** A UUID, which stands in for a `name` that has no Latin letter or digit. */
  id: string;
  name: string;
  url: string | null;
}

/** Returns a valid package ID, from `url` or else from `name`, that is not among `usedPackageIds`. */
export function suggestPackageId(
  { id, name, url }: PackageIdSource,
  usedPackageIds: string[],
): string {
  const nameSegment = createSegment(name) || createSegment(id.slice(0, 8));
  const segments = url ? listUrlSegments(new URL(url), nameSegment) : [];
  const baseId = (
    segments.length > 1 ? segments : ['com', nameSegment, 'app']
  ).join('.');
  let packageId = baseId;
  for (let suffix = 2; usedPackageIds.includes(packageId); suffix++) {
    packageId = `${baseId}${suffix}`;
  }
  return packageId;
}

function listUrlSegments(
  { hostname, pathname }: URL,
  nameSegment: string,
): string[] {
  const hostSegments = hostname
    .replace(/^www\./, '')
    .split('.')
    .map(createSegment)
    .filter(Boolean)
    .reverse()
    .slice(0, MAX_HOST_SEGMENT_COUNT);
  // Sites under a path share their host with other owners.
  return pathname === '/' ? hostSegments : [...hostSegments, nameSegment];
}

/** Returns an empty string when `text` has no Latin letter or digit. */
function createSegment(text: string): string {
  const segment = normalizeSearchText(text)
    .replace(/[^a-z0-9]/g, '')
    .slice(0, MAX_SEGMENT_LENGTH);
  return /^\d/.test(segment) || RESERVED_WORDS.has(segment)
    ? `app${segment}`
    : segment;
}
