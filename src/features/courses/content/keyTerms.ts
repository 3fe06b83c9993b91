import { normalizeSearchText } from '../../../utils/textSearch';
import { getCourse, getLessonOutline, listLessons } from './catalog';
import type { KeyTerm, Lesson } from './contentTypes';

export interface KeyTermMatch extends KeyTerm {
  lesson: Lesson;
  courseTitle: string;
}

let matchesByKey: Map<string, KeyTermMatch> | undefined;

/** Returns a key that ignores case, a leading article, spacing, punctuation and -ize spelling. */
export function getTermKey(term: string): string {
  return normalizeSearchText(term)
    .replace(/^\s*(an?|the)\s/, '')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/iz(?=e|ation)/g, 'is');
}

function indexKeyTerms(): Map<string, KeyTermMatch> {
  const matches = listLessons().flatMap(lesson =>
    getLessonOutline(lesson).keyTerms.map(keyTerm => ({
      ...keyTerm,
      lesson,
      courseTitle: getCourse(lesson.courseId).title,
    })),
  );
  return new Map(matches.map(match => [getTermKey(match.term), match]));
}

/** Finds the term that the whole of `phrase` names, such as "a primary key" or "debtors". */
export function findKeyTerm(phrase: string): KeyTermMatch | undefined {
  matchesByKey ??= indexKeyTerms();
  const key = getTermKey(phrase);
  return (
    matchesByKey.get(key) ??
    matchesByKey.get(key.replace(/s$/, '')) ??
    matchesByKey.get(key.replace(/es$/, '')) ??
    matchesByKey.get(key.replace(/ies$/, 'y'))
  );
}
