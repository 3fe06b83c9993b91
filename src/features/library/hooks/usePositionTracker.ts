import { useCallback, useEffect, useRef, useState } from 'react';
import { useAutosave } from '../../../hooks/useAutosave';
import { useStores } from '../../../storage/StoresContext';
import type { TextLocation } from '../schemas';
import { createPositionStore } from '../stores';

interface PositionTracker {
  getPosition(): TextLocation;
  setVerse(verse: number): void;
}

/**
 * Tracks and stores the position within one chapter, without rendering on scroll.
 * It starts at `location.verse`, or else where the user left that chapter.
 */
export function usePositionTracker(location: TextLocation): PositionTracker {
  const { bookId, chapter } = location;
  const store = useStores().getStore(createPositionStore);
  const { scheduleSave } = useAutosave();
  const [storedPosition] = useState(() =>
    store
      .getState()
      .records.find(
        record => record.id === bookId && record.chapter === chapter,
      ),
  );
  const currentVerse = useRef(location.verse ?? storedPosition?.verse);

  const getPosition = useCallback(
    () => ({ bookId, chapter, verse: currentVerse.current }),
    [bookId, chapter],
  );
  const schedulePositionSave = useCallback(
    () => scheduleSave(() => store.getState().savePosition(getPosition())),
    [scheduleSave, store, getPosition],
  );
  useEffect(schedulePositionSave, [schedulePositionSave]);

  function setVerse(verse: number): void {
    if (verse !== (currentVerse.current ?? 1)) {
      currentVerse.current = verse;
      schedulePositionSave();
    }
  }

  return { getPosition, setVerse };
}
