import {
  LINE_MARKER,
  PARAGRAPH_MARKER,
} from '../../../src/features/library/content/markup';
import { readPackageJson, type BookVerses } from './sources';

type LayoutEntry = [type: string, value: string];

/** The source marks no poetry, so these books are set one verse to a line. */
const POETRY_TITLES = [
  'Job',
  'Psalms',
  'Proverbs',
  'Song of Solomon',
  'Lamentations',
];

function formatVerse(source: string, heading: string, title: string): string {
  const startsParagraph = source.startsWith('#') || heading !== '';
  return [
    heading && `<${heading}>`,
    startsParagraph ? PARAGRAPH_MARKER : '',
    POETRY_TITLES.includes(title) ? LINE_MARKER : '',
    source.replace(/^# */, '').trim(),
  ].join('');
}

/** Returns the verses of each book by its title, in canonical order. */
export function readKingJamesBible(): Map<string, BookVerses> {
  const layout = readPackageJson<LayoutEntry[]>('kjv/json/layout-1769.json');
  const sources = readPackageJson<Record<string, string>>(
    'kjv/json/verses-1769.json',
  );
  const books = new Map<string, BookVerses>();
  let heading = '';
  for (const [type, value] of layout) {
    if (type === 'VERSE') {
      const [, name = '', chapter] = /^(.+) (\d+):\d+$/.exec(value) ?? [];
      const title = name.replace("Solomon's Song", 'Song of Solomon');
      const chapters = books.get(title) ?? [];
      books.set(title, chapters);
      (chapters[Number(chapter) - 1] ??= []).push(
        formatVerse(sources[value] ?? '', heading, title),
      );
    }
    // Text directly before a verse is a psalm title. Other text is front or back matter.
    if (type !== 'PARAGRAPH') {
      heading = type === 'TXT' ? value : '';
    }
  }
  return books;
}
