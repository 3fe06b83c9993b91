import { readKingJamesBible } from './kingJamesBible';
import type { SourceBook } from './sources';
import { readWorldEnglishBook } from './worldEnglishBible';

const OLD_TESTAMENT_BOOK_COUNT = 39;

export function readBible(): SourceBook[] {
  return [...readKingJamesBible()].map(([title, kjv], bookIndex) => {
    const id = title.toLowerCase().replaceAll(' ', '');
    const web = readWorldEnglishBook(id);
    return {
      info: {
        id,
        collection: 'bible',
        title,
        testament: bookIndex < OLD_TESTAMENT_BOOK_COUNT ? 'old' : 'new',
        // The editions place the doxology of Romans in different chapters.
        chapters: kjv.map((verses, index) => ({
          verseCount: Math.max(verses.length, web[index]?.length ?? 0),
        })),
      },
      editions: { web, kjv },
    };
  });
}
