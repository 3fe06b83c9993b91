import { compareStrings } from '../../utils/compareStrings';
import type { Course, Lesson } from './content/contentTypes';
import type { ProgressByLessonId } from './progressStore';

export interface CourseProgress {
  course: Course;
  doneCount: number;
  /** Between 0 and 1. */
  doneFraction: number;
  /** Undefined until the course is started. */
  openedAt: string | undefined;
  /** Where Continue leads. Undefined when the course is finished. */
  currentLesson: Lesson | undefined;
}

/** Returns the first unfinished lesson at or after `startIndex`, then any that was skipped before it. */
function findUnfinishedLesson(
  { lessons }: Course,
  startIndex: number,
  progressByLessonId: ProgressByLessonId,
): Lesson | undefined {
  return [...lessons.slice(startIndex), ...lessons].find(
    ({ id }) => !progressByLessonId.get(id)?.done,
  );
}

export function getCourseProgress(
  course: Course,
  progressByLessonId: ProgressByLessonId,
): CourseProgress {
  const records = course.lessons
    .flatMap(({ id }) => progressByLessonId.get(id) ?? [])
    .sort((first, second) => compareStrings(second.openedAt, first.openedAt));
  const [latestRecord] = records;
  const latestIndex = latestRecord
    ? course.lessons.findIndex(({ id }) => id === latestRecord.lessonId)
    : 0;
  const doneCount = records.filter(({ done }) => done).length;
  return {
    course,
    doneCount,
    doneFraction: doneCount / course.lessons.length,
    openedAt: latestRecord?.openedAt,
    currentLesson: findUnfinishedLesson(
      course,
      latestIndex,
      progressByLessonId,
    ),
  };
}

/** Returns the lesson after `lesson` or, from the last lesson, the first one that was skipped. */
export function findNextLesson(
  course: Course,
  lesson: Lesson,
  progressByLessonId: ProgressByLessonId,
): Lesson | undefined {
  return (
    course.lessons.find(({ number }) => number > lesson.number) ??
    findUnfinishedLesson(course, 0, progressByLessonId)
  );
}

/** Returns the progress of the unfinished course that was opened last. */
export function findCurrentCourse(
  courses: Course[],
  progressByLessonId: ProgressByLessonId,
): CourseProgress | undefined {
  return courses
    .map(course => getCourseProgress(course, progressByLessonId))
    .filter(({ openedAt, currentLesson }) => openedAt && currentLesson)
    .sort((first, second) =>
      compareStrings(second.openedAt ?? '', first.openedAt ?? ''),
    )[0];
}

/** Returns the first unfinished course after `finishedCourse`, wrapping around. */
export function findSuggestedCourse(
  courses: Course[],
  finishedCourse: Course,
  progressByLessonId: ProgressByLessonId,
): Course | undefined {
  const index = courses.indexOf(finishedCourse);
  return [...courses.slice(index + 1), ...courses.slice(0, index)].find(
    course => findUnfinishedLesson(course, 0, progressByLessonId),
  );
}
