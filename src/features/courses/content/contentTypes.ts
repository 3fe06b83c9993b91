import type { IconName } from '../../../components/Icon';
import type { CoverColorName } from '../../../theme/colors';

/** In display order. */
export const CATEGORIES = ['cs', 'business', 'marketing', 'other'] as const;

export interface Course {
  id: string;
  title: string;
  category: (typeof CATEGORIES)[number];
  summary: string;
  /** Other names of the subject, for search and for quizzes in the chat. */
  keywords: string[];
  icon: IconName;
  cover: CoverColorName;
  lessons: Lesson[];
}

/** A lesson's catalog entry. Its text is a separately loaded `LessonContent`. */
export interface Lesson {
  /** `<courseId>/<file name without its number>`. */
  id: string;
  courseId: string;
  title: string;
  /** The position in the course, from 1. */
  number: number;
  readingMinutes: number;
  quizTestId: string;
}

export interface LessonQuestion {
  id: string;
  lessonId: string;
  prompt: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

export interface LessonContent {
  /** Everything between the title and the exercise. */
  bodyMd: string;
  exerciseMd: string;
  answerMd: string;
  questions: LessonQuestion[];
}

export interface KeyTerm {
  term: string;
  /** A capitalised noun phrase that ends with a full stop. */
  definition: string;
}

/** What search reads in place of a lesson's text. */
export interface LessonOutline {
  headings: string[];
  keyTerms: KeyTerm[];
}
