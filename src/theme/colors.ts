export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FBF7F1',
  card: '#FFFFFF',
  inset: '#F4EEE6',
  border: '#E8E0D6',
  text: '#2A2624',
  textSecondary: '#6B635D',
  /** Text on a fill of `text`, `primary`, `run`, `rhythm` or `estimate`. */
  textInverse: '#FFFFFF',
  primary: '#C23F30',
  primaryTint: '#FDEDE9',
  run: '#2B7268',
  runTint: '#E3F1EE',
  rhythm: '#6451B5',
  rhythmTint: '#EEEBFA',
  estimate: '#85600F',
  estimateTint: '#FBF1D9',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

const darkColors: Colors = {
  background: '#171412',
  card: '#24201D',
  inset: '#302A26',
  border: '#3B342F',
  text: '#F7F1EA',
  textSecondary: '#B3A99F',
  textInverse: '#171412',
  primary: '#FF8A76',
  primaryTint: '#43261F',
  run: '#7FCDBF',
  runTint: '#1C3531',
  rhythm: '#B7A9F5',
  rhythmTint: '#2E2947',
  estimate: '#EBC56E',
  estimateTint: '#3A301A',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The goal card has the same colours in both schemes. */
export const GOAL_CARD_COLORS = {
  gradient: ['#B5372B', '#CF4636'],
  text: '#FFFFFF',
  track: 'rgba(255, 255, 255, 0.28)',
  badge: 'rgba(0, 0, 0, 0.2)',
} as const;

/** A foreground role with the tint that it is readable on. */
export const TONES = {
  primary: { foreground: 'primary', tint: 'primaryTint' },
  run: { foreground: 'run', tint: 'runTint' },
  rhythm: { foreground: 'rhythm', tint: 'rhythmTint' },
  estimate: { foreground: 'estimate', tint: 'estimateTint' },
  neutral: { foreground: 'textSecondary', tint: 'inset' },
} as const satisfies Record<string, { foreground: ColorRole; tint: ColorRole }>;
export type Tone = keyof typeof TONES;
