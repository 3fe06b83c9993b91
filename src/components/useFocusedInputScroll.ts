import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, TextInput } from 'react-native';
import type { LayoutChangeEvent, View } from 'react-native';

/** Leaves room for the error or hint beneath the input. */
const INPUT_BOTTOM_MARGIN = 48;

interface FocusedInputScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** For the scroll view. */
  onLayout(event: LayoutChangeEvent): void;
}

/** Keeps the focused input visible when the keyboard shrinks a sheet, which the sheet library does not do. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = top + height + INPUT_BOTTOM_MARGIN - viewportHeight.current;
        scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
      },
    );
  }

  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      handleKeyboardShow(),
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    contentRef,
    onLayout(event) {
      viewportHeight.current = event.nativeEvent.layout.height;
      scrollToFocusedInput();
    },
  };
}
