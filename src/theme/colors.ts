export const lightColors = {
  background: '#f9fafb',
  surface: '#ffffff',
  softFill: '#eef0f3',
  text: '#111827',
  textSecondary: '#374151',
  textMuted: '#5f6673',
  border: '#e5e7eb',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  userBubble: '#1c1c1c',
  onUserBubble: '#f0f0f0',
  danger: '#b91c1c',
  dangerTint: '#fef2f2',
  success: '#0a7b0a',
  successTint: '#e7f6e7',
  link: '#2563eb',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(15, 23, 42, 0.09)',
  learning: '#1d4ed8',
  learningTint: '#e4ecff',
  work: '#0f766e',
  workTint: '#d9f3ef',
  web: '#92400e',
  webTint: '#fdeed3',
  community: '#6d28d9',
  communityTint: '#eee7fe',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#101010',
  surface: '#1f1f1f',
  softFill: '#2c2c2e',
  text: '#f3f4f6',
  textSecondary: '#d1d5db',
  textMuted: '#9ca3af',
  border: '#3f3f46',
  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  userBubble: '#34343a',
  onUserBubble: '#f0f0f0',
  danger: '#f87171',
  dangerTint: '#3f1d25',
  success: '#4ade80',
  successTint: '#14301d',
  link: '#60a5fa',
  scrim: 'rgba(0, 0, 0, 0.68)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  learning: '#93b4ff',
  learningTint: '#1b2542',
  work: '#5eead4',
  workTint: '#12312d',
  web: '#fbbf24',
  webTint: '#3a2a10',
  community: '#c4b5fd',
  communityTint: '#2a2042',
};

/** Foreground and background pairs, each with a contrast ratio of at least 4.5. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'softFill' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  success: { foreground: 'success', background: 'successTint' },
  learning: { foreground: 'learning', background: 'learningTint' },
  work: { foreground: 'work', background: 'workTint' },
  web: { foreground: 'web', background: 'webTint' },
  community: { foreground: 'community', background: 'communityTint' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof TONES;

/** Backgrounds of book and course covers, identical in both themes. */
export const COVER_COLORS = {
  clay: '#7c3a12',
  forest: '#14532d',
  indigo: '#1e2a5e',
  teal: '#134e5e',
  plum: '#581c5c',
  wine: '#7f1d2d',
  olive: '#4d4d14',
  slate: '#293548',
};
export type CoverColorName = keyof typeof COVER_COLORS;
export const COVER_TEXT_COLOR = '#fffaf0';
export const COVER_SPINE_COLOR = 'rgba(0, 0, 0, 0.18)';
