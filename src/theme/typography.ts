import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

export const fonts = {
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function createFigureStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const typography = {
  caption: createTextStyle(fonts.medium, 12, 16),
  badge: createTextStyle(fonts.bold, 12, 16),
  overline: {
    ...createTextStyle(fonts.bold, 12, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  body: createTextStyle(fonts.medium, 14, 20),
  label: createTextStyle(fonts.semibold, 14, 20),
  bodyLarge: createTextStyle(fonts.medium, 16, 22),
  headline: createTextStyle(fonts.bold, 16, 22),
  title: createTextStyle(fonts.bold, 20, 26),
  heading: { ...createTextStyle(fonts.extrabold, 26, 32), letterSpacing: -0.4 },
  pageTitle: { ...createTextStyle(fonts.extrabold, 32, 38), letterSpacing: -0.6 },
  metricSmall: createFigureStyle(fonts.bold, 20, 26),
  metric: createFigureStyle(fonts.extrabold, 26, 32),
  display: createFigureStyle(fonts.extrabold, 56, 62),
  displayLarge: createFigureStyle(fonts.extrabold, 104, 112),
  displayHuge: createFigureStyle(fonts.extrabold, 140, 148),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Text follows the system size up to 200%. Larger styles grow less, as the system's own do. */
export function getMaxFontScale({ fontSize = 14 }: TextStyle): number {
  if (fontSize >= 56) return 1;
  return fontSize >= 26 ? 1.3 : 2;
}
