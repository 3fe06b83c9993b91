import { stemmer } from 'stemmer';
import { normalizeSearchText } from '../../../utils/textSearch';
import {
  getCourse,
  getLessonContent,
  getLessonOutline,
  listCourses,
  listLessons,
} from './catalog';
import type { Course, Lesson, LessonQuestion } from './contentTypes';
import { findKeyTerm } from './keyTerms';

const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'my', 'of', 'the', 'to']);
const CATEGORY_KEYWORDS: Record<Course['category'], string[]> = {
  cs: ['computer science', 'ICT'],
  business: ['business administration'],
  marketing: ['marketing'],
  other: [],
};

/** Matches each word of `query`, or its stem, at the start of a word: "rice" must not find "price". */
function createSubjectMatcher(query: string): (fields: string[]) => boolean {
  const patterns = (normalizeSearchText(query).match(/[\p{L}\p{N}]+/gu) ?? [])
    .filter(word => !STOP_WORDS.has(word))
    .map(word => new RegExp(`\\b(${word}|${stemmer(word)})`, 'i'));
  return fields => {
    const text = fields.join(' ');
    return patterns.length > 0 && patterns.every(pattern => pattern.test(text));
  };
}

function listTitleAndTerms(lesson: Lesson): string[] {
  const { keyTerms } = getLessonOutline(lesson);
  return [lesson.title, ...keyTerms.map(({ term }) => term)];
}

export function searchCourses(query: string): Course[] {
  const matchesQuery = createSubjectMatcher(query);
  return listCourses().filter(({ title, keywords, category }) =>
    matchesQuery([title, ...keywords, ...CATEGORY_KEYWORDS[category]]),
  );
}

/** Ranks the lesson that defines `query` first, then matches by title, by key term, and by heading or course. */
export function searchLessons(query: string): Lesson[] {
  const matchesQuery = createSubjectMatcher(query);
  const definingLesson = findKeyTerm(query)?.lesson;
  const lessons = listLessons().filter(lesson =>
    matchesQuery([
      ...listTitleAndTerms(lesson),
      ...getLessonOutline(lesson).headings,
      getCourse(lesson.courseId).title,
    ]),
  );
  return [
    ...new Set([
      ...(definingLesson ? [definingLesson] : []),
      ...lessons.filter(lesson => matchesQuery([lesson.title])),
      ...lessons.filter(lesson => matchesQuery(listTitleAndTerms(lesson))),
      ...lessons,
    ]),
  ];
}

function listLessonsOnSubject(subject: string): Lesson[] {
  const courses = searchCourses(subject);
  if (courses.length > 0) {
    return courses.flatMap(course => course.lessons);
  }
  const matchesSubject = createSubjectMatcher(subject);
  return listLessons().filter(lesson =>
    matchesSubject(listTitleAndTerms(lesson)),
  );
}

/**
 * Returns, in teaching order, the questions of the courses on `subject` or, failing that,
 * of the lessons on it. Without `subject`, returns every question.
 */
export function listQuizQuestions(subject?: string): LessonQuestion[] {
  const lessons = subject ? listLessonsOnSubject(subject) : listLessons();
  return lessons.flatMap(lesson => getLessonContent(lesson).questions);
}
