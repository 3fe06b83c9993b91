import { normalizeSearchText } from '../../../utils/textSearch';
import {
  buildArabicSource,
  hasArabicLetters,
  normalizeArabicQuery,
} from './arabicPattern';

/** A quoted phrase, whose closing quote may be missing, or a word. */
const TERM_PATTERN = /"[^"]*"?|[^\s",;]+/g;

export interface CompiledQuery {
  isArabic: boolean;
  /** One per word or phrase. A verse matches when it matches all of them. */
  patterns: RegExp[];
}

/** Any punctuation or markup may separate the words of a phrase, but not a verse boundary. */
function buildEnglishSource(term: string): string | null {
  const words = term.match(/[\p{L}\p{N}]+/gu);
  return words && `\\b${words.join('[^\\w\\n]+')}\\b`;
}

export function compileQuery(query: string): CompiledQuery {
  const isArabic = hasArabicLetters(query);
  const normalizedQuery = isArabic
    ? normalizeArabicQuery(query)
    : normalizeSearchText(query);
  const terms = normalizedQuery.replace(/[“”„«»]/g, '"').match(TERM_PATTERN);
  const patterns = [...new Set(terms)]
    // A longer term is usually rarer, so it rejects a chapter sooner.
    .sort((first, second) => second.length - first.length)
    .map(isArabic ? buildArabicSource : buildEnglishSource)
    .filter(source => source !== null)
    .map(source => new RegExp(source, isArabic ? '' : 'i'));
  return { isArabic, patterns };
}
