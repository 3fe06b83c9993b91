import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useScreenLayout } from '../hooks/useScreenLayout';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Horizontal padding. Rows have their own; cards need `GUTTER`. */
  gutter?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list that fills a `Screen` and scrolls under its header and footer. */
export function ScreenList<Item>({
  gutter,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const { contentPadding } = useScreenLayout(gutter);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // The default keeps the scroll anchor, which hides a row added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...contentPadding, flexGrow: 1 }}
      {...listProps}
    />
  );
}
