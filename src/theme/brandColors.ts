import Color from 'color';

const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP = 0.04;
const WHITE = '#ffffff';
const BLACK = '#000000';

/** The colours offered for a user's own site or app. Each is readable under white text. */
export const BRAND_COLORS = {
  teal: '#0f766e',
  green: '#15803d',
  blue: '#1d4ed8',
  violet: '#6d28d9',
  pink: '#be185d',
  red: '#b91c1c',
  orange: '#c2410c',
  gold: '#a16207',
  brown: '#78350f',
  slate: '#334155',
};

export function needsDarkText(background: string): boolean {
  return Color(background).contrast(Color(WHITE)) < MIN_TEXT_CONTRAST;
}

/** Returns white or black, with a contrast of at least 4.5 on `background`. */
export function getTextColorOn(background: string): string {
  return needsDarkText(background) ? BLACK : WHITE;
}

/** Darkens or lightens `color` just enough for a contrast of 4.5 on `background`. */
export function ensureContrast(color: string, background: string): string {
  const limitColor = getTextColorOn(background);
  for (let weight = 0; weight < 1; weight += MIX_STEP) {
    const candidate = Color(color).mix(Color(limitColor), weight).hex();
    if (Color(candidate).contrast(Color(background)) >= MIN_TEXT_CONTRAST) {
      return candidate;
    }
  }
  return limitColor;
}
