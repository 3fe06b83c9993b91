import type {
  Course,
  Lesson,
  LessonContent,
  LessonOutline,
} from './contentTypes';

/** Returns the courses in display order, without loading any lesson text. */
export function listCourses(): Course[] {
  return require('../../../generated/courses/catalog.json');
}

export function listLessons(): Lesson[] {
  return listCourses().flatMap(course => course.lessons);
}

export function getCourse(courseId: string): Course {
  const course = listCourses().find(({ id }) => id === courseId);
  if (!course) {
    throw new Error(`Unknown courseId "${courseId}"`);
  }
  return course;
}

export function findLesson(lessonId: string): Lesson | undefined {
  return listLessons().find(({ id }) => id === lessonId);
}

export function getLessonOutline(lesson: Lesson): LessonOutline {
  return require('../../../generated/courses/outlines.json')[lesson.id];
}

/** Loads the text of the lesson's course on first use. */
export function getLessonContent(lesson: Lesson): LessonContent {
  const loaders = require('../../../generated/courses/contents.js');
  return loaders[lesson.courseId]()[lesson.id];
}

export function sumReadingMinutes(course: Course): number {
  return course.lessons.reduce((sum, lesson) => sum + lesson.readingMinutes, 0);
}
