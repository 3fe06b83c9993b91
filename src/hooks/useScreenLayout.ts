import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  FOOTER_CLEARANCE,
  HEADER_HEIGHT,
  MAX_CONTENT_WIDTH,
  WIDE_LAYOUT_MIN_WIDTH,
} from '../theme/layout';

interface ScreenLayout {
  isWide: boolean;
  /** Width of the centred content column, gutters included. */
  contentWidth: number;
  /** Keeps scrolling content in the column and clear of the header and footer. */
  contentPadding: {
    paddingTop: number;
    paddingBottom: number;
    paddingHorizontal: number;
  };
}

/** `gutter` is added to `contentPadding` on both sides. */
export function useScreenLayout(gutter = 0): ScreenLayout {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max(
    insets.left,
    insets.right,
    (width - MAX_CONTENT_WIDTH) / 2,
  );
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    contentWidth: width - 2 * sideMargin,
    contentPadding: {
      paddingTop: insets.top + HEADER_HEIGHT,
      paddingBottom: insets.bottom + FOOTER_CLEARANCE,
      paddingHorizontal: sideMargin + gutter,
    },
  };
}
