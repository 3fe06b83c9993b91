import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Course } from '../../../src/features/courses/content/contentTypes';
import { readCourses, type SourceCourse } from './readCourses';

const CONTENT_DIRECTORY = path.join(__dirname, '../../../content/courses');

/** Writes one JSON file per course, and contents.js, which requires each on demand. */
function writeContents(outputDirectory: string, courses: SourceCourse[]): void {
  for (const { id, lessons } of courses) {
    const contents = lessons.map(({ lesson, content }) => [lesson.id, content]);
    writeFileSync(
      path.join(outputDirectory, `${id}.content.json`),
      JSON.stringify(Object.fromEntries(contents)),
    );
  }
  const loaderLines = courses.map(
    ({ id }) => `  "${id}": () => require("./${id}.content.json"),\n`,
  );
  writeFileSync(
    path.join(outputDirectory, 'contents.js'),
    `module.exports = {\n${loaderLines.join('')}};\n`,
  );
}

export function buildContent(outputDirectory: string): void {
  const courses = readCourses(CONTENT_DIRECTORY);
  const catalog: Course[] = courses.map(({ order, lessons, ...course }) => ({
    ...course,
    lessons: lessons.map(({ lesson }) => lesson),
  }));
  const outlines = courses
    .flatMap(course => course.lessons)
    .map(({ lesson, outline }) => [lesson.id, outline]);
  writeFileSync(
    path.join(outputDirectory, 'catalog.json'),
    JSON.stringify(catalog),
  );
  writeFileSync(
    path.join(outputDirectory, 'outlines.json'),
    JSON.stringify(Object.fromEntries(outlines)),
  );
  writeContents(outputDirectory, courses);
}
