import { listBooks } from '../content/catalog';
import type { BookInfo } from '../content/contentTypes';

const MIN_PREFIX_LENGTH = 2;

const ORDINAL_PATTERNS = [
  /^(i|1st|first) /,
  /^(ii|2nd|second) /,
  /^(iii|3rd|third) /,
];

const ALTERNATIVE_NAMES = new Map(
  Object.entries({
    psalm: 'psalms',
    proverb: 'proverbs',
    songofsongs: 'songofsolomon',
    songsofsolomon: 'songofsolomon',
    canticles: 'songofsolomon',
    philipians: 'philippians',
    phillipians: 'philippians',
    phillippians: 'philippians',
    revelations: 'revelation',
  }),
);

/** Only the abbreviations that are not a prefix of the name. */
// prettier-ignore
const CONTRACTIONS = new Map(Object.entries({
  gn: 'genesis', lv: 'leviticus', nm: 'numbers', dt: 'deuteronomy',
  jsh: 'joshua', jdg: 'judges', jgs: 'judges', rth: 'ruth', sm: 'samuel',
  kgs: 'kings', jb: 'job', pss: 'psalms', psm: 'psalms', prv: 'proverbs',
  sos: 'songofsolomon', sng: 'songofsolomon', ezk: 'ezekiel', dn: 'daniel',
  jl: 'joel', jnh: 'jonah', mt: 'matthew', mathew: 'matthew', mk: 'mark',
  mrk: 'mark', lk: 'luke', jn: 'john', jhn: 'john', rm: 'romans',
  php: 'philippians', tm: 'timothy', phm: 'philemon', phlm: 'philemon',
  jas: 'james', jm: 'james', pt: 'peter', rv: 'revelation',
}));

/** Converts a lowercase name to the form of a book ID: "first john" becomes "1john". */
function normalizeBookName(name: string): string {
  const compactName = ORDINAL_PATTERNS.reduce(
    (text, pattern, index) => text.replace(pattern, String(index + 1)),
    name.replace(/^(st\.?|saint) /, ''),
  ).replace(/[ .]/g, '');
  return ALTERNATIVE_NAMES.get(compactName) ?? compactName;
}

export function findBookByFullName(name: string): BookInfo | undefined {
  const bookId = normalizeBookName(name);
  return listBooks('bible').find(book => book.id === bookId);
}

/** An ambiguous abbreviation selects the earliest book: "phil" is Philippians. */
export function findBookByAbbreviation(name: string): BookInfo | undefined {
  const prefix = normalizeBookName(name).replace(
    /[a-z]+/,
    letters => CONTRACTIONS.get(letters) ?? letters,
  );
  return prefix.length < MIN_PREFIX_LENGTH
    ? undefined
    : listBooks('bible').find(book => book.id.startsWith(prefix));
}
