export const GUTTER = 16;
export const MIN_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 68;
export const FLOATING_CONTROL_SIZE = 52;
/** Space that scrolling content reserves beneath it for the floating controls. */
export const FOOTER_CLEARANCE = 100;
export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const MAX_CONTENT_WIDTH = 720;

export const RADIUS = {
  badge: 4,
  input: 10,
  group: 12,
  card: 14,
  tile: 16,
  sheet: 32,
  pill: 999,
};
