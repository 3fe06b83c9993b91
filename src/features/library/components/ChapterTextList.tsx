import { useState, type ReactNode } from 'react';
import { getBook } from '../content/catalog';
import { buildChapterBlocks, findBlockIndex } from '../reader/chapterBlocks';
import type { Preferences, TextLocation } from '../schemas';
import { ChapterCredit } from './ChapterCredit';
import { ChapterHeading } from './ChapterHeading';
import { IncrementalList } from './IncrementalList';
import { TextBlockRow } from './TextBlockRow';
import type { VerseHighlight } from './VerseSpan';

const TEXT_GUTTER = 22;

interface ChapterTextListProps {
  /** Read once, on mount, as is `preferences`. */
  getStartLocation(): TextLocation;
  preferences: Preferences;
  fontSize: number;
  getHighlight(verse: number): VerseHighlight | undefined;
  onPressVerse(verse: number): void;
  /** Receives the verse directly beneath the header. */
  onScrollToVerse(verse: number): void;
}

export function ChapterTextList({
  getStartLocation,
  preferences,
  onScrollToVerse,
  ...rowProps
}: ChapterTextListProps): ReactNode {
  const [location] = useState(getStartLocation);
  const [blocks] = useState(() => buildChapterBlocks(location, preferences));
  const book = getBook(location.bookId);

  function renderRow(index: number): ReactNode {
    const block = blocks[index];
    return (
      <>
        {index === 0 && <ChapterHeading location={location} />}
        {block && (
          <TextBlockRow
            block={block}
            hasVerseNumbers={book.collection === 'bible'}
            {...rowProps}
          />
        )}
        {index === blocks.length - 1 && <ChapterCredit book={book} />}
      </>
    );
  }

  return (
    <IncrementalList
      rowCount={blocks.length}
      initialIndex={findBlockIndex(blocks, location.verse ?? 1)}
      gutter={TEXT_GUTTER}
      renderRow={renderRow}
      onScrollToRow={index => onScrollToVerse(blocks[index]?.verse ?? 1)}
    />
  );
}
