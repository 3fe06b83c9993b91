import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type {
  Catalog,
  ChapterText,
} from '../../../src/features/library/content/contentTypes';
import { VERSE_SEPARATOR } from '../../../src/features/library/content/markup';
import { readBible } from './bible';
import { checkCounts } from './checkCounts';
import { readAlice, readBryantTales } from './gutenbergBooks';
import { readMarkdownBooks } from './markdownBooks';
import { encodePunctuation } from './punctuation';
import { readQuran } from './quran';
import type { BookVerses, SourceBook } from './sources';

function encodeChapters(edition: string, book: BookVerses): ChapterText[] {
  return book.map((verses, index) => {
    const text = verses.join(VERSE_SEPARATOR);
    return {
      n: index + 1,
      text: edition === 'uthmani' ? text : encodePunctuation(text),
    };
  });
}

/** Writes one JSON file per edition of each book, and texts.js, which requires each on demand. */
function writeTexts(outputDirectory: string, books: SourceBook[]): void {
  const loaderLines: string[] = [];
  for (const { info, editions } of books) {
    for (const [edition, verses] of Object.entries(editions)) {
      const key = `${edition}/${info.id}`;
      mkdirSync(path.join(outputDirectory, edition), { recursive: true });
      writeFileSync(
        path.join(outputDirectory, `${key}.json`),
        JSON.stringify(encodeChapters(edition, verses)),
      );
      loaderLines.push(`  '${key}': () => require('./${key}.json'),\n`);
    }
  }
  writeFileSync(
    path.join(outputDirectory, 'texts.js'),
    `module.exports = {\n${loaderLines.join('')}};\n`,
  );
}

export async function buildContent(outputDirectory: string): Promise<void> {
  const quran = await readQuran();
  const books = [
    ...readBible(),
    quran.book,
    ...readMarkdownBooks(),
    readBryantTales(),
    readAlice(),
  ];
  checkCounts(books);
  writeTexts(outputDirectory, books);
  const catalog: Catalog = {
    books: books.map(({ info }) => info),
    juzStarts: quran.juzStarts,
  };
  writeFileSync(
    path.join(outputDirectory, 'catalog.json'),
    JSON.stringify(catalog),
  );
}
