import {
  memo,
  useEffect,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useRowRange } from '../hooks/useRowRange';

/** How far below the header the initial row is placed. */
const INITIAL_ROW_MARGIN = 8;
/** How far below the header the top row is sampled. Greater than `INITIAL_ROW_MARGIN`. */
const TOP_ROW_MARGIN = 20;
const SCROLL_INTERVAL_MS = 16;

interface IncrementalListProps {
  rowCount: number;
  initialIndex: number;
  gutter: number;
  renderRow(index: number): ReactNode;
  /** Receives the row directly beneath the header. */
  onScrollToRow(index: number): void;
}

/**
 * A list that opens exactly at any row and mounts the others as the user nears them.
 * A virtualised list locates a row by estimated heights, which fails when rows range
 * from one line to several screens.
 */
export function IncrementalList({
  rowCount,
  initialIndex,
  gutter,
  renderRow,
  onScrollToRow,
}: IncrementalListProps): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { contentPadding } = useScreenLayout(gutter);
  const range = useRowRange(rowCount, initialIndex);
  const { initialOffset } = range;

  useEffect(() => {
    if (initialOffset) {
      const y = initialOffset - INITIAL_ROW_MARGIN;
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }, [initialOffset]);

  function handleScroll(offset: number): void {
    range.recordScrollOffset(offset);
    const topIndex = range.findIndexAtOffset(offset + TOP_ROW_MARGIN);
    if (topIndex !== undefined) {
      onScrollToRow(topIndex);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      // Rows that mount above the screen must not move the text.
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      scrollEventThrottle={SCROLL_INTERVAL_MS}
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
      showsVerticalScrollIndicator={false}
      style={initialOffset === null && styles.hidden}
      contentContainerStyle={contentPadding}
    >
      {range.indexes.map(index => (
        <View
          key={index}
          onLayout={event =>
            range.recordRowHeight(index, event.nativeEvent.layout.height)
          }
        >
          <RowContent index={index} renderRow={renderRow} />
        </View>
      ))}
    </ScrollView>
  );
}

/** Memoised, so that a new batch does not render the mounted rows again. */
const RowContent = memo(function RowContent({
  index,
  renderRow,
}: Pick<IncrementalListProps, 'renderRow'> & { index: number }): ReactNode {
  return renderRow(index);
});

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
