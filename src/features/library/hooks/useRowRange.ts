import { useRef, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const BATCH_SIZE = 10;
const INITIAL_LEADING_ROW_COUNT = 3;
/** How many screens of rows are kept mounted on each side of the scroll offset. */
const BUFFER_SCREEN_COUNT = 2;

interface RowRange {
  /** The rows to mount. */
  indexes: number[];
  /** The offset of `initialIndex`, once enough rows are measured to scroll to it. */
  initialOffset: number | null;
  recordRowHeight(index: number, height: number): void;
  recordScrollOffset(offset: number): void;
  /** Returns undefined while a batch is being measured. */
  findIndexAtOffset(offset: number): number | undefined;
}

/** A range of rows around `initialIndex` that grows as the user nears either end. Offsets start at the range's first row. */
export function useRowRange(rowCount: number, initialIndex: number): RowRange {
  const screenHeight = useSafeAreaFrame().height;
  const bufferHeight = screenHeight * BUFFER_SCREEN_COUNT;
  const [startIndex, setStartIndex] = useState(
    Math.max(0, initialIndex - INITIAL_LEADING_ROW_COUNT),
  );
  const [endIndex, setEndIndex] = useState(
    Math.min(rowCount, initialIndex + BATCH_SIZE),
  );
  const [initialOffset, setInitialOffset] = useState(
    initialIndex === 0 ? 0 : null,
  );
  const heights = useRef(new Map<number, number>());
  const scrollOffset = useRef(0);
  const indexes = Array.from(
    { length: endIndex - startIndex },
    (_, index) => startIndex + index,
  );

  function getRowOffset(rowIndex: number): number {
    return indexes
      .slice(0, rowIndex - startIndex)
      .reduce((total, index) => total + (heights.current.get(index) ?? 0), 0);
  }

  function areAllRowsMeasured(): boolean {
    return indexes.every(index => heights.current.has(index));
  }

  function extendStart(): void {
    setStartIndex(Math.max(0, startIndex - BATCH_SIZE));
  }

  function extendEnd(): void {
    setEndIndex(Math.min(rowCount, endIndex + BATCH_SIZE));
  }

  /** Extends the range until it fills the screen and can scroll. */
  function prepareInitialOffset(): void {
    const offset = getRowOffset(initialIndex);
    const totalHeight = getRowOffset(endIndex);
    if (totalHeight - offset < screenHeight && endIndex < rowCount) {
      extendEnd();
    } else if (totalHeight < screenHeight && startIndex > 0) {
      extendStart();
    } else {
      scrollOffset.current = offset;
      setInitialOffset(offset);
    }
  }

  function fillBufferBelow(): void {
    if (
      areAllRowsMeasured() &&
      getRowOffset(endIndex) - scrollOffset.current < bufferHeight
    ) {
      extendEnd();
    }
  }

  return {
    indexes,
    initialOffset,
    recordRowHeight(index, height) {
      heights.current.set(index, height);
      if (initialOffset !== null) {
        fillBufferBelow();
      } else if (areAllRowsMeasured()) {
        prepareInitialOffset();
      }
    },
    recordScrollOffset(offset) {
      scrollOffset.current = offset;
      if (offset < bufferHeight && heights.current.has(startIndex)) {
        extendStart();
      }
      fillBufferBelow();
    },
    findIndexAtOffset(offset) {
      if (!areAllRowsMeasured()) {
        return undefined;
      }
      let rowBottom = 0;
      return indexes.find(index => {
        rowBottom += heights.current.get(index) ?? 0;
        return rowBottom > offset;
      });
    },
  };
}
