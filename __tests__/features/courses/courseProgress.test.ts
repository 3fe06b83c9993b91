import {
  getCourse,
  listCourses,
} from '../../../src/features/courses/content/catalog';
import {
  findCurrentCourse,
  findNextLesson,
  findSuggestedCourse,
  getCourseProgress,
} from '../../../src/features/courses/courseProgress';
import { buildProgress } from '../../../test/coursesRecords';

const ALL_LESSON_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8];
const course = getCourse('bookkeeping-basics');

function indexProgress(...recordLists) {
  return new Map(recordLists.flat().map(record => [record.lessonId, record]));
}

test.each([
  { doneNumbers: [], expectedNumber: 1 },
  { doneNumbers: [1, 2], expectedNumber: 3 },
  { doneNumbers: [5], expectedNumber: 6 },
  { doneNumbers: [2, 3, 1], expectedNumber: 4 },
  { doneNumbers: [1, 8], expectedNumber: 2 },
  { doneNumbers: ALL_LESSON_NUMBERS, expectedNumber: undefined },
])(
  'continues at lesson $expectedNumber after $doneNumbers',
  ({ doneNumbers, expectedNumber }) => {
    const progress = indexProgress(buildProgress(course.id, doneNumbers));

    const { currentLesson } = getCourseProgress(course, progress);

    expect(currentLesson?.number).toBe(expectedNumber);
  },
);

test('continues at the lesson that was opened but not done', () => {
  const progress = indexProgress(
    buildProgress(course.id, [2, 6], { done: false }),
  );

  expect(getCourseProgress(course, progress).currentLesson.number).toBe(6);
});

test('ignores the progress of a lesson that is not in the course', () => {
  const [record] = buildProgress(course.id, [1]);
  const progress = indexProgress({
    ...record,
    lessonId: `${course.id}/removed`,
  });

  expect(getCourseProgress(course, progress).doneCount).toBe(0);
});

test('leads from the last lesson to a skipped one', () => {
  const progress = indexProgress(buildProgress(course.id, [1, 2, 8]));

  expect(findNextLesson(course, course.lessons[7], progress).number).toBe(3);
});

test('selects the unfinished course that was opened last', () => {
  const progress = indexProgress(
    buildProgress('databases-and-sql', [1], { date: '2025-03-01' }),
    buildProgress('personal-finance', [1], { date: '2025-03-02' }),
    buildProgress(course.id, ALL_LESSON_NUMBERS, { date: '2025-03-03' }),
  );

  expect(findCurrentCourse(listCourses(), progress).course.id).toBe(
    'personal-finance',
  );
});

test('suggests no course when all are finished', () => {
  const progress = indexProgress(
    ...listCourses().map(({ id, lessons }) =>
      buildProgress(
        id,
        lessons.map(({ number }) => number),
      ),
    ),
  );

  expect(findSuggestedCourse(listCourses(), course, progress)).toBeUndefined();
});
