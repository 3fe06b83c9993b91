export const MAX_ICON_WIDTH = 512;

/** A globe, in a square viewport of `size`. */
export const DEFAULT_ICON = {
  size: 72,
  strokeWidth: 2.8,
  pathData:
    'M18,36 A18,18 0 0 1 54,36 A18,18 0 0 1 18,36 Z M36,18 C25,28 25,44 36,54 C47,44 47,28 36,18 Z M18,36 L54,36',
};

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layer. */
const VISIBLE_FRACTION = 72 / 108;

/** Returns the insets with which an image covers the visible square without distortion. They can be negative. */
export function calculateIconInsets(aspectRatio: number): {
  horizontalInsetPercent: string;
  verticalInsetPercent: string;
} {
  return {
    horizontalInsetPercent: formatInset(Math.max(1, aspectRatio)),
    verticalInsetPercent: formatInset(Math.max(1, 1 / aspectRatio)),
  };
}

/** `relativeLength` is the image's side divided by the visible square's side. */
function formatInset(relativeLength: number): string {
  return ((100 * (1 - VISIBLE_FRACTION * relativeLength)) / 2).toFixed(2);
}
