export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export type SpacingName = keyof typeof SPACING;

export const RADII = {
  input: 14,
  card: 20,
  hero: 24,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_HEIGHTS = { button: 54, input: 50, touchTarget: 44 } as const;

/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
