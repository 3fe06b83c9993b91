import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import type { BookInfo } from '../../../src/features/library/content/contentTypes';
import { countWords, createProseBook, type ProseChapter } from './prose';
import { PROJECT_DIRECTORY, type SourceBook } from './sources';

const MIN_WORD_COUNT = 550;

/** Each book's chapters are the files of content/<stories or speeches>/<id>/, in name order. */
const BOOKS: Omit<BookInfo, 'chapters'>[] = [
  {
    id: 'african-tales',
    collection: 'story',
    title: 'Folk Tales of Africa',
    cover: { color: 'clay', icon: 'leaf-outline' },
  },
  {
    id: 'asian-tales',
    collection: 'story',
    title: 'Folk Tales of Asia and the Middle East',
    cover: { color: 'indigo', icon: 'moon-outline' },
  },
  {
    id: 'study',
    collection: 'speech',
    title: 'School and study',
    cover: { color: 'indigo', icon: 'school-outline' },
  },
  {
    id: 'work',
    collection: 'speech',
    title: 'Work and trade',
    cover: { color: 'forest', icon: 'storefront-outline' },
  },
  {
    id: 'hard-times',
    collection: 'speech',
    title: 'Hard times',
    cover: { color: 'plum', icon: 'rainy-outline' },
  },
  {
    id: 'courage',
    collection: 'speech',
    title: 'Courage and character',
    cover: { color: 'clay', icon: 'flame-outline' },
  },
];

const frontMatterSchema = z.strictObject({
  title: z.string().min(1),
  subtitle: z.string().min(1),
  keywords: z.string().min(1),
});

function readChapter(filePath: string): ProseChapter {
  const [, frontMatter = '', body = ''] =
    /^---(.*?)\n---(.*)$/s.exec(readFileSync(filePath, 'utf8')) ?? [];
  const { data, error } = frontMatterSchema.safeParse(parseYaml(frontMatter));
  if (error) {
    throw new Error(`${filePath}: ${z.prettifyError(error)}`);
  }
  const wordCount = countWords(body);
  if (wordCount < MIN_WORD_COUNT) {
    throw new Error(
      `${filePath} has ${wordCount} words; the minimum is ${MIN_WORD_COUNT}`,
    );
  }
  const [reservedCharacter] = /[#|<[\]{}`~^*]/.exec(body) ?? [];
  if (reservedCharacter) {
    throw new Error(
      `${filePath} contains the unsupported character "${reservedCharacter}"`,
    );
  }
  return { ...data, body };
}

export function readMarkdownBooks(): SourceBook[] {
  return BOOKS.map(info => {
    const directory = path.join(
      PROJECT_DIRECTORY,
      info.collection === 'story' ? 'content/stories' : 'content/speeches',
      info.id,
    );
    const chapters = readdirSync(directory)
      .filter(fileName => fileName.endsWith('.md'))
      .sort()
      .map(fileName => readChapter(path.join(directory, fileName)));
    return createProseBook(info, chapters);
  });
}
