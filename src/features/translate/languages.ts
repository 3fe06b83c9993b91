import type { LayoutDirection } from '../../services/types';

/** Each language's name for itself. The server has the same list; this copy works offline. */
export const NATIVE_NAMES = {
  af: 'Afrikaans',
  sq: 'Shqip',
  ar: 'العربية',
  az: 'Azərbaycan',
  bn: 'বাংলা',
  bg: 'Български',
  ca: 'Català',
  'zh-Hans': '简体中文',
  hr: 'Hrvatski',
  cs: 'Čeština',
  da: 'Dansk',
  nl: 'Nederlands',
  en: 'English',
  tl: 'Filipino',
  fi: 'Suomi',
  fr: 'Français',
  de: 'Deutsch',
  el: 'Ελληνικά',
  gu: 'ગુજરાતી',
  he: 'עברית',
  hi: 'हिन्दी',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  kn: 'ಕನ್ನಡ',
  ko: '한국어',
  lt: 'Lietuvių',
  ms: 'Bahasa Melayu',
  ml: 'മലയാളം',
  mr: 'मराठी',
  nb: 'Norsk bokmål',
  fa: 'فارسی',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sr: 'Српски',
  sk: 'Slovenčina',
  es: 'Español',
  sv: 'Svenska',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  ur: 'اردو',
  vi: 'Tiếng Việt',
};

export const AUTO_DETECT = 'auto';

export type LanguageCode = keyof typeof NATIVE_NAMES;
export type SourceCode = LanguageCode | typeof AUTO_DETECT;
export type LanguageSide = 'source' | 'target';

export const LANGUAGE_CODES = Object.keys(NATIVE_NAMES) as LanguageCode[];

const RIGHT_TO_LEFT_CODES: LanguageCode[] = ['ar', 'fa', 'he', 'ur'];
/** The Hebrew and Arabic blocks of Unicode. */
const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u06ff]/;

export function getLanguageDirection(code: LanguageCode): LayoutDirection {
  return RIGHT_TO_LEFT_CODES.includes(code) ? 'rtl' : 'ltr';
}

/** Returns the direction of `sourceLang` or, when that is auto-detect, of the first letter of `text`. */
export function getInputDirection(
  text: string,
  sourceLang: SourceCode,
): LayoutDirection {
  if (sourceLang !== AUTO_DETECT) {
    return getLanguageDirection(sourceLang);
  }
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
