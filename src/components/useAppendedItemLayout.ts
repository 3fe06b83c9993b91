import { useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns an `onLayout` for the container of `items`. It calls `onAppended` once the container has grown around a new last item. */
export function useAppendedItemLayout(
  items: { id: string }[],
  onAppended: () => void,
): (event: LayoutChangeEvent) => void {
  const previousItems = useRef(items);
  const previousHeight = useRef(0);
  const isAppendPending = useRef(false);

  useLayoutEffect(() => {
    isAppendPending.current ||=
      items.length > previousItems.current.length &&
      items.at(-2)?.id === previousItems.current.at(-1)?.id;
    previousItems.current = items;
  }, [items]);

  return ({ nativeEvent: { layout } }) => {
    if (isAppendPending.current && layout.height > previousHeight.current) {
      isAppendPending.current = false;
      onAppended();
    }
    previousHeight.current = layout.height;
  };
}
