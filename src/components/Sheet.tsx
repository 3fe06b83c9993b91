import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/layout';
import { SheetFrame, SheetTitle } from './SheetFrame';
import { Column } from './Stack';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose(): void;
  /** Asks before the user's dismissal discards what they typed. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet that fits its content and is visible while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const { scrollRef, contentRef, onLayout } = useFocusedInputScroll();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <SheetFrame
      title={title}
      onClose={requestClose}
      canSwipeToClose={!hasUnsavedChanges}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={onLayout}
      >
        <View
          ref={contentRef}
          style={[styles.content, { paddingBottom: bottom + GUTTER }]}
        >
          <SheetTitle title={title} onClose={requestClose} />
          <Column gap={GUTTER}>{children}</Column>
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingHorizontal: GUTTER },
});
