import { useMemo, useState, type ReactNode } from 'react';
import { useSetting } from '../../../settings/useSetting';
import { getLocationId } from '../content/locations';
import { useBookmarks } from '../hooks/useBookmarks';
import { usePositionTracker } from '../hooks/usePositionTracker';
import { usePreferences } from '../hooks/usePreferences';
import type { TextLocation } from '../schemas';
import { ChapterTextList } from './ChapterTextList';
import { PassageSheet } from './PassageSheet';
import type { VerseHighlight } from './VerseSpan';

/** One chapter with its highlights and verse actions. Mount a new one for each `location`. */
export function ChapterView({
  location,
}: {
  location: TextLocation;
}): ReactNode {
  const { bookId, chapter, verse: firstVerse = 0 } = location;
  const lastVerse = location.endVerse ?? firstVerse;
  const fontSize = useSetting('readingFontSize');
  const preferences = usePreferences();
  const positionTracker = usePositionTracker(location);
  const bookmarks = useBookmarks();
  const bookmarkIds = useMemo(
    () => new Set(bookmarks.map(({ id }) => id)),
    [bookmarks],
  );
  const [isLocationSelected, setIsLocationSelected] = useState(true);
  const [pressedVerse, setPressedVerse] = useState<number | null>(null);

  function getHighlight(verse: number): VerseHighlight | undefined {
    const isSelected = isLocationSelected
      ? verse >= firstVerse && verse <= lastVerse
      : verse === pressedVerse;
    if (bookmarkIds.has(getLocationId({ bookId, chapter, verse }))) {
      return 'bookmarked';
    }
    return isSelected ? 'selected' : undefined;
  }

  function selectVerse(verse: number): void {
    setIsLocationSelected(false);
    setPressedVerse(verse);
  }

  return (
    <>
      <ChapterTextList
        // Each of these changes every row's height, so the list restarts at the current verse.
        key={JSON.stringify([fontSize, preferences])}
        getStartLocation={positionTracker.getPosition}
        preferences={preferences}
        fontSize={fontSize}
        getHighlight={getHighlight}
        onPressVerse={selectVerse}
        onScrollToVerse={positionTracker.setVerse}
      />
      {pressedVerse !== null && (
        <PassageSheet
          location={{ bookId, chapter, verse: pressedVerse }}
          onClose={() => setPressedVerse(null)}
        />
      )}
    </>
  );
}
