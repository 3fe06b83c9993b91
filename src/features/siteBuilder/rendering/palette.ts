import Color from 'color';
import { ensureContrast, getTextColorOn } from '../../../theme/brandColors';
import type { SiteAppearance } from '../schemas';

const THEME_COLORS = {
  fresh: {
    background: '#ffffff',
    surface: '#f3f5f7',
    border: '#dfe3e8',
    text: '#111827',
    muted: '#4b5563',
  },
  classic: {
    background: '#faf5ea',
    surface: '#fffdf7',
    border: '#e0d5bf',
    text: '#2a2118',
    muted: '#5e5142',
  },
  bold: {
    background: '#0c0c0f',
    surface: '#18181d',
    border: '#2e2e36',
    text: '#fafafa',
    muted: '#c4c4cd',
  },
};
const SHADE_WEIGHT = 0.14;

export type Palette = typeof THEME_COLORS.fresh & {
  accent: string;
  /** Text on `accent`. */
  onAccent: string;
  /** A variant of `accent` on which `onAccent` is at least as readable. */
  accentShade: string;
  /** `accent`, made readable on `background` and `surface`. */
  accentText: string;
};

export function getPalette({ theme, accentColor }: SiteAppearance): Palette {
  const colors = THEME_COLORS[theme];
  const onAccent = getTextColorOn(accentColor);
  return {
    ...colors,
    accent: accentColor,
    onAccent,
    accentShade: Color(accentColor)
      .mix(Color(onAccent).negate(), SHADE_WEIGHT)
      .hex(),
    accentText: ensureContrast(
      ensureContrast(accentColor, colors.background),
      colors.surface,
    ),
  };
}

/** Returns a CSS rule that declares each colour as a variable, such as `--on-accent`. */
export function formatPaletteRule(palette: Palette): string {
  const declarations = Object.entries(palette).map(
    ([name, color]) =>
      `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${color}`,
  );
  return `:root{${declarations.join(';')}}`;
}
