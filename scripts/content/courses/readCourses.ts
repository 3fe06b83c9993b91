import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import {
  CATEGORIES,
  type Course,
  type Lesson,
  type LessonContent,
  type LessonOutline,
} from '../../../src/features/courses/content/contentTypes';
import { getTermKey } from '../../../src/features/courses/content/keyTerms';
import { parseLesson } from './parseLesson';
import { courseSourceSchema, quizSourceSchema } from './sourceSchemas';

/** A study pace, which allows for working through the examples. */
const WORDS_PER_MINUTE = 120;

interface SourceLesson {
  lesson: Lesson;
  content: LessonContent;
  outline: LessonOutline;
}

export interface SourceCourse extends Omit<Course, 'lessons'> {
  order: number;
  lessons: SourceLesson[];
}

/** Prefixes any error of `parseText` with `filePath`. */
function parseFile<Value>(
  filePath: string,
  parseText: (text: string) => Value,
): Value {
  const text = readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n').trim();
  try {
    return parseText(text);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new Error(`${filePath}: ${reason}`);
  }
}

function readYamlFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Value {
  return parseFile(filePath, text => schema.parse(parseYaml(text)));
}

function readLesson(filePath: string, number: number): SourceLesson {
  const prefix = String(number).padStart(2, '0');
  const [, slug] =
    path.basename(filePath).match(`^${prefix}-([a-z0-9-]+)\\.md$`) ?? [];
  if (!slug) {
    throw new Error(`${filePath}: expected a name like ${prefix}-my-lesson.md`);
  }
  const courseId = path.basename(path.dirname(filePath));
  const id = `${courseId}/${slug}`;
  // The CBT feature separates the parts of its storage keys with a slash.
  const quizTestId = `${courseId}.${slug}`;
  const { title, wordCount, sections, outline } = parseFile(
    filePath,
    parseLesson,
  );
  const questions = readYamlFile(
    filePath.replace(/\.md$/, '.quiz.yaml'),
    quizSourceSchema,
  ).map((question, index) => ({
    id: `${quizTestId}.${index + 1}`,
    lessonId: id,
    ...question,
  }));
  const readingMinutes = Math.round(wordCount / WORDS_PER_MINUTE);
  return {
    lesson: { id, courseId, title, number, readingMinutes, quizTestId },
    content: { ...sections, questions },
    outline,
  };
}

function readCourse(directory: string): SourceCourse {
  const lessons = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.md'))
    .sort()
    .map((fileName, index) =>
      readLesson(path.join(directory, fileName), index + 1),
    );
  if (lessons.length === 0) {
    throw new Error(`${directory}: expected at least one lesson`);
  }
  return {
    id: path.basename(directory),
    ...readYamlFile(path.join(directory, 'course.yaml'), courseSourceSchema),
    lessons,
  };
}

function checkUniqueness(sources: SourceLesson[]): void {
  const lessonIdsByName = new Map<string, string>();
  for (const { lesson, outline } of sources) {
    const names = [
      `lesson ID "${lesson.id}"`,
      ...outline.keyTerms.map(({ term }) => `key term "${getTermKey(term)}"`),
    ];
    for (const name of names) {
      const firstLessonId = lessonIdsByName.get(name);
      if (firstLessonId) {
        throw new Error(
          `Duplicate ${name} in ${firstLessonId} and ${lesson.id}`,
        );
      }
      lessonIdsByName.set(name, lesson.id);
    }
  }
}

/** Reads and validates each subdirectory of `contentDirectory`. Returns the courses in display order. */
export function readCourses(contentDirectory: string): SourceCourse[] {
  const courses = readdirSync(contentDirectory, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => readCourse(path.join(contentDirectory, entry.name)));
  checkUniqueness(courses.flatMap(course => course.lessons));
  return courses.sort(
    (first, second) =>
      CATEGORIES.indexOf(first.category) -
        CATEGORIES.indexOf(second.category) || first.order - second.order,
  );
}
