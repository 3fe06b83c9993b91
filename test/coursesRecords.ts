import { getCourse } from '../src/features/courses/content/catalog';

/** Returns a record for each of `lessonNumbers`, opened a minute apart in that order. */
export function buildProgress(
  courseId: string,
  lessonNumbers: number[],
  { done = true, date = '2025-03-01' } = {},
) {
  return lessonNumbers.map((number, index) => {
    const openedAt = `${date}T09:0${index}:00.000Z`;
    return {
      lessonId: getCourse(courseId).lessons[number - 1].id,
      done,
      doneAt: done ? openedAt : null,
      openedAt,
    };
  });
}

export function getProgressKey(progress) {
  return progress.lessonId;
}
