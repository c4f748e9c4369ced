export const LIGHT_COLORS = {
  background: '#F4F3EF',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE4',
  divider: '#E9E8E1',
  inputBorder: '#C9C7BE',
  textPrimary: '#182320',
  textSecondary: '#58635E',
  primary: '#14665D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EBEA',
  hero: '#0F524A',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C3DDD6',
  accent: '#E9B04F',
  onAccent: '#2B1D04',
  info: '#34588A',
  infoContainer: '#E3EAF4',
  success: '#176B49',
  successContainer: '#E1F2EA',
  warning: '#7F5410',
  warningContainer: '#F8EEDC',
  danger: '#A53A23',
  dangerContainer: '#F9E7E1',
  heroMuted: '#316A63',
  scrim: '#0D151380',
  onDanger: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

export const DARK_COLORS: Palette = {
  background: '#0D1513',
  surface: '#172220',
  surfaceMuted: '#243230',
  divider: '#243230',
  inputBorder: '#42544F',
  textPrimary: '#ECF2EF',
  textSecondary: '#A3B2AC',
  primary: '#6FCDBD',
  onPrimary: '#06231F',
  primaryContainer: '#173833',
  hero: '#124A43',
  onHero: '#FFFFFF',
  onHeroSecondary: '#C3DDD6',
  accent: '#E9B04F',
  onAccent: '#2B1D04',
  info: '#A3C1EE',
  infoContainer: '#1C2B40',
  success: '#86D8B0',
  successContainer: '#153527',
  warning: '#EEC277',
  warningContainer: '#392C13',
  danger: '#F3A28D',
  dangerContainer: '#40211A',
  heroMuted: '#33635D',
  scrim: '#000000A6',
  onDanger: '#33100A',
};

/** Paper and QR codes look the same in both themes. */
export const PAPER_COLOR = '#FFFFFF';
export const INK_COLOR = '#182320';

/** Pairs of a tinted background and the colour that is readable on it. */
export const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  info: { background: 'infoContainer', foreground: 'info' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  accent: { background: 'accent', foreground: 'onAccent' },
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof TONES;
