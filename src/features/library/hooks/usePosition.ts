import { useAppStore } from '../../../storage/StoresContext';
import { compareStrings } from '../../../utils/compareStrings';
import { getBook } from '../content/catalog';
import type { CollectionId } from '../content/contentTypes';
import { isKnownLocation } from '../content/locations';
import type { ReadingPosition } from '../schemas';
import { createPositionStore } from '../stores';

/** `selector` receives the positions, most recent first. */
function usePositions<Selection>(
  selector: (positions: ReadingPosition[]) => Selection,
): Selection {
  return useAppStore(createPositionStore, ({ records }) =>
    selector(
      records
        .filter(isKnownLocation)
        .sort((first, second) =>
          compareStrings(second.updatedAt, first.updatedAt),
        ),
    ),
  );
}

export function useLastReadChapter(bookId: string): number | undefined {
  return usePositions(
    positions =>
      positions.find(position => position.bookId === bookId)?.chapter,
  );
}

export function useCollectionPosition(
  collection: CollectionId,
): ReadingPosition | undefined {
  return usePositions(positions =>
    positions.find(({ bookId }) => getBook(bookId).collection === collection),
  );
}

export function useLastReadCollection(): CollectionId | undefined {
  return usePositions(
    ([latest]) => latest && getBook(latest.bookId).collection,
  );
}
