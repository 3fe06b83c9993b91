/**
 * Builds regular expressions that match everyday Arabic spelling against the
 * Uthmani text itself, so that a match is also the range to highlight.
 */

/** Tatweel, vowel marks, the superscript alef and recitation signs. */
const MARK_RANGES = '\\u064b-\\u0655\\u0670\\u06d6-\\u06ed\\u0640';
const MARKS = `[${MARK_RANGES}]*`;
const SHADDA = '\\u0651';
const SUPERSCRIPT_ALEF = '\\u0670';

/** Uthmani also writes a long alef above the line, on a waw or yeh, or after a hamza. */
const ALEF = `(?:ء${MARKS}ا|[وى]${SUPERSCRIPT_ALEF}${MARKS}ا?|[${SUPERSCRIPT_ALEF}\\u0654اأإٱ])`;
const HAMZA = '[\\u0654ءئؤأ]';
const YEH = '[\\u06e6\\u06e7يى]';
/** Uthmani sometimes writes it as an open teh, which after a long alef is a plural instead. */
const TEH_MARBUTA = `(?:ة|(?<!${SUPERSCRIPT_ALEF})ت)`;
/** The article loses its alef after the preposition lam. */
const ARTICLE_ALEF = `(?:${ALEF}|ل\\u0651?\\u0650)`;

// prettier-ignore
const LETTER_PATTERNS: Record<string, string> = {
  'ا': ALEF, 'أ': ALEF, 'إ': ALEF, 'آ': ALEF,
  'ء': HAMZA, 'ئ': HAMZA, 'ؤ': HAMZA,
  'ي': YEH, 'ى': YEH, 'ی': YEH,
  'و': '[\\u06e5وؤ]',
  'ة': TEH_MARBUTA,
  'ه': '[هة]',
  'ک': 'ك',
};

/** A conjunction, then a preposition or the vocative, then the article. Each is optional. */
const PREFIXES =
  `(?:[وف]\\u064e)?` +
  `(?:ب\\u0650|ك\\u064e|ل${MARKS}(?:ل${MARKS})?|ي\\u064e\\u0640${MARKS})?` +
  `(?:ٱل${MARKS})?`;
/** The silent alef that carries the accusative vowel mark. */
const ACCUSATIVE_ENDING = `(?:\\u064b${MARKS}ا${MARKS})?`;

function buildWordSource(word: string): string {
  const letters = [...word];
  return letters
    .map((letter, index) => {
      const pattern =
        index === 0 && word.startsWith('ال')
          ? ARTICLE_ALEF
          : (LETTER_PATTERNS[letter] ?? letter);
      // A doubled letter may be written once, under a shadda.
      return letter === letters[index - 1]
        ? `(?:${pattern}|${SHADDA})${MARKS}`
        : pattern + MARKS;
    })
    .join('');
}

export function hasArabicLetters(text: string): boolean {
  return /[ء-ي]/.test(text);
}

/** Removes the marks, and joins the vocative particle to its noun as Uthmani does. */
export function normalizeArabicQuery(query: string): string {
  return query
    .normalize('NFKC')
    .replace(new RegExp(MARKS, 'g'), '')
    .replace(/ٱ/g, 'ا')
    .replace(/(?<![ء-ي])([وف]?يا) +/g, '$1');
}

/** Returns the pattern source of a normalised word or phrase, or null when it has no Arabic word. */
export function buildArabicSource(term: string): string | null {
  const words = term.match(/[ء-يیک]+/g);
  if (!words) {
    return null;
  }
  const phrase = words.map(buildWordSource).join(`[${MARK_RANGES} ]* `);
  return `(?<!\\S)${PREFIXES}${phrase}${ACCUSATIVE_ENDING}(?!\\S)`;
}
