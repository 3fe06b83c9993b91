import type { TFunction } from 'i18next';
import { sumReadingMinutes } from './content/catalog';
import type { Course } from './content/contentTypes';
import type { CourseProgress } from './courseProgress';

export function describeLength(
  t: TFunction<'courses'>,
  course: Course,
): string {
  return [
    t('lessonCount', { count: course.lessons.length }),
    t('minutes', { minutes: sumReadingMinutes(course) }),
  ].join(' · ');
}

export function describeProgress(
  t: TFunction<'courses'>,
  { course, doneCount, currentLesson }: CourseProgress,
): string {
  return currentLesson
    ? t('doneCount', { doneCount, total: course.lessons.length })
    : t('finished.label');
}
