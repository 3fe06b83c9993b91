import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { ScreenList } from '../../../components/ScreenList';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { getBook } from '../content/catalog';
import { buildChapterBlocks, findBlockIndex } from '../reader/chapterBlocks';
import type { TextBlock } from '../reader/textBlock';
import type { Preferences, TextLocation } from '../schemas';
import { ChapterCredit } from './ChapterCredit';
import { ChapterHeading } from './ChapterHeading';
import { TextBlockRow } from './TextBlockRow';
import type { VerseHighlight } from './VerseSpan';

const TEXT_GUTTER = 22;
/** How far below the header the first verse is placed. */
const START_MARGIN = 8;
/** How far below the header the current verse is sampled. Greater than `START_MARGIN`. */
const SAMPLE_MARGIN = 20;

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

/** One chapter as a virtualised list, so that only the visible rows are laid out. */
export function ChapterTextList({
  getStartLocation,
  preferences,
  onScrollToVerse,
  ...rowProps
}: ChapterTextListProps): ReactNode {
  const listRef = useRef<FlashListRef<TextBlock>>(null);
  const headerHeight = useScreenLayout().contentPadding.paddingTop;
  const [location] = useState(getStartLocation);
  const [blocks] = useState(() => buildChapterBlocks(location, preferences));
  const { bookId, verse: startVerse = 1 } = location;
  const book = getBook(bookId);

  function reportCurrentVerse(scrollOffset: number): void {
    const list = listRef.current;
    if (!list) {
      return;
    }
    const sampleOffset =
      scrollOffset + headerHeight + SAMPLE_MARGIN - list.getFirstItemOffset();
    const block = blocks.find((_, index) => {
      const layout = list.getLayout(index);
      return layout && layout.y + layout.height > sampleOffset;
    });
    if (block) {
      onScrollToVerse(block.verse);
    }
  }

  return (
    <ScreenList
      ref={listRef}
      tabIndex={0}
      data={blocks}
      gutter={TEXT_GUTTER}
      keyExtractor={(_, index) => String(index)}
      getItemType={block => block.kind}
      initialScrollIndex={
        startVerse > 1 ? findBlockIndex(blocks, startVerse) : undefined
      }
      initialScrollIndexParams={{ viewOffset: -headerHeight - START_MARGIN }}
      // Rows above the first verse are measured late, and must not move the text.
      maintainVisibleContentPosition={{ disabled: false }}
      onScroll={event => reportCurrentVerse(event.nativeEvent.contentOffset.y)}
      ListHeaderComponent={<ChapterHeading location={location} />}
      ListFooterComponent={<ChapterCredit book={book} />}
      renderItem={({ item }) => (
        <TextBlockRow
          block={item}
          hasVerseNumbers={book.collection === 'bible'}
          {...rowProps}
        />
      )}
    />
  );
}
