import type { BookInfo } from '../../../src/features/library/content/contentTypes';
import {
  LINE_MARKER,
  PARAGRAPH_MARKER,
} from '../../../src/features/library/content/markup';
import { convertPunctuation } from './punctuation';
import type { SourceBook } from './sources';

const WORDS_PER_MINUTE = 180;
/** Poetry is a block quote in Markdown, and indented in the Gutenberg files. */
const POETRY_PREFIX_PATTERN = /^(> | {2,})/;

export interface ProseChapter {
  title: string;
  subtitle?: string;
  keywords?: string;
  /** Paragraphs separated by blank lines, with `_italics_`. */
  body: string;
}

export function countWords(text: string): number {
  return text.match(/\w[\w'’-]*/g)?.length ?? 0;
}

function convertParagraph(paragraph: string): string {
  const lines = paragraph.split('\n').filter(line => line.trim() !== '');
  const isPoetry = lines.every(line => POETRY_PREFIX_PATTERN.test(line));
  const text = lines
    .map(line => line.replace(POETRY_PREFIX_PATTERN, '').trim())
    .map(line => (isPoetry ? LINE_MARKER + line : line))
    .join(isPoetry ? '' : ' ')
    .replace(/_([^_]+)_/g, '[$1]')
    .replace(/ {2,}/g, ' ');
  return PARAGRAPH_MARKER + convertPunctuation(text);
}

function splitParagraphs(body: string): string[] {
  return body.split(/\n\s*\n/).filter(paragraph => /\w/.test(paragraph));
}

export function createProseBook(
  info: Omit<BookInfo, 'chapters'>,
  chapters: ProseChapter[],
): SourceBook {
  return {
    info: {
      ...info,
      chapters: chapters.map(({ title, subtitle, keywords, body }) => ({
        title: convertPunctuation(title),
        subtitle: subtitle && convertPunctuation(subtitle),
        keywords,
        verseCount: splitParagraphs(body).length,
        readingMinutes: Math.ceil(countWords(body) / WORDS_PER_MINUTE),
      })),
    },
    editions: {
      prose: chapters.map(({ body }) =>
        splitParagraphs(body).map(convertParagraph),
      ),
    },
  };
}
