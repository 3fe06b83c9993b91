import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { FLOATING_CONTROL_SIZE, GUTTER } from '../theme/layout';

interface MessageListProps<Message> extends FlatListProps<Message> {
  /** The height reported by `Composer`, which the newest message must clear. */
  composerHeight: number;
  ref?: Ref<FlatList<Message>>;
}

/** A conversation that fills a `Screen`. `data` is newest first, and the list stays at the newest message. */
export function MessageList<Message>({
  composerHeight,
  ...listProps
}: MessageListProps<Message>): ReactNode {
  const { paddingTop, paddingBottom, paddingHorizontal } =
    useScreenLayout(GUTTER).contentPadding;
  const composerGrowth = Math.max(0, composerHeight - FLOATING_CONTROL_SIZE);
  // An inverted list exchanges its top and bottom.
  const padding = {
    paddingTop: paddingBottom + composerGrowth - GUTTER,
    paddingBottom: paddingTop,
    paddingHorizontal,
  };
  return (
    <FlatList
      inverted
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
