import type { TextStyle } from 'react-native';

// Each family is the PostScript name of a file in assets/fonts.
const SORA_BOLD = 'Sora-Bold';
const SORA_SEMI_BOLD = 'Sora-SemiBold';
const FIGTREE = 'Figtree-Regular';
const FIGTREE_SEMI_BOLD = 'Figtree-SemiBold';
const SPLINE_SANS_MONO = 'SplineSansMono-Medium';

export const TEXT_STYLES = {
  heroAmount: {
    fontFamily: SORA_BOLD,
    fontSize: 34,
    lineHeight: 42,
    letterSpacing: -0.6,
  },
  display: {
    fontFamily: SORA_BOLD,
    fontSize: 27,
    lineHeight: 35,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: SORA_BOLD,
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  cardAmount: {
    fontFamily: SORA_SEMI_BOLD,
    fontSize: 19,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: SORA_SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FIGTREE, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FIGTREE, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FIGTREE, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FIGTREE_SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  smallLabel: { fontFamily: FIGTREE_SEMI_BOLD, fontSize: 14, lineHeight: 19 },
  fieldLabel: { fontFamily: FIGTREE_SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FIGTREE_SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  amount: {
    fontFamily: SPLINE_SANS_MONO,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.7,
  },
  smallAmount: {
    fontFamily: SPLINE_SANS_MONO,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: -0.8,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
export const MAX_HEADER_FONT_SCALE = 1.3;
const MAX_FONT_SIZE = 40;

/** Large styles scale less than body text, as in both systems' own type scales. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / fontSize);
}
