import { AUTO_DETECT, type LanguageCode, type SourceCode } from './languages';
import type { Draft, Translation } from './schemas';

export const MAX_INPUT_LENGTH = 5000;
const MAX_RECENT_LANGUAGE_COUNT = 4;

/** Counts code points, as the server does, so a simple emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function isTranslatable(input: string): boolean {
  return input.trim() !== '' && countCharacters(input) <= MAX_INPUT_LENGTH;
}

function getDefaultTarget(sourceLang: string | undefined): LanguageCode {
  return sourceLang === 'en' ? 'es' : 'en';
}

export function createDraft(interfaceLanguage: string | undefined): Draft {
  return {
    sourceLang: AUTO_DETECT,
    targetLang: getDefaultTarget(interfaceLanguage),
    input: '',
    recentLangs: [],
  };
}

function addRecentLanguage(
  { recentLangs }: Draft,
  code: SourceCode,
): LanguageCode[] {
  return code === AUTO_DETECT
    ? recentLangs
    : [...new Set([code, ...recentLangs])].slice(0, MAX_RECENT_LANGUAGE_COUNT);
}

/** Choosing the target as the source swaps the two, so they are never equal. */
export function selectSource(
  draft: Draft,
  sourceLang: SourceCode,
  translation?: Translation,
): Draft {
  const nextDraft =
    sourceLang === draft.targetLang
      ? swapLanguages(draft, translation)
      : { ...draft, sourceLang };
  return { ...nextDraft, recentLangs: addRecentLanguage(draft, sourceLang) };
}

/** Choosing the source as the target swaps the two, so they are never equal. */
export function selectTarget(
  draft: Draft,
  targetLang: LanguageCode,
  translation?: Translation,
): Draft {
  const nextDraft =
    targetLang === draft.sourceLang
      ? swapLanguages(draft, translation)
      : { ...draft, targetLang };
  return { ...nextDraft, recentLangs: addRecentLanguage(draft, targetLang) };
}

/** The output of `translation`, when there is one, becomes the input. */
export function swapLanguages(draft: Draft, translation?: Translation): Draft {
  const { sourceLang, targetLang } = translation ?? draft;
  return {
    ...draft,
    sourceLang: targetLang,
    targetLang:
      sourceLang === AUTO_DETECT ? getDefaultTarget(targetLang) : sourceLang,
    input: translation?.output ?? draft.input,
  };
}
