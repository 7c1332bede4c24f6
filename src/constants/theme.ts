import type { TextStyle } from 'react-native';

const POSTER_COLORS = {
  posterText: '#fefae0',
  posterOverlay: 'rgba(16, 21, 9, 0.63)',
  /** Text and icons on a `posterText` background. */
  onPosterText: '#283618',
  /** Lightens the cards behind the top card. */
  stackTint: '#ffffff',
  confettiGold: '#f2c14e',
  confettiCoral: '#ee8a6d',
  confettiLeaf: '#9cc069',
};

const LIGHT_COLORS = {
  ...POSTER_COLORS,
  background: '#ffffff',
  surface: '#ffffff',
  surfaceHighlight: '#fefae0',
  surfaceMuted: '#f1ede0',
  border: '#e7e1d0',
  textPrimary: '#283618',
  textSecondary: '#4c562c',
  placeholder: '#73785f',
  primary: '#283618',
  onPrimary: '#ffffff',
  accent: '#606c38',
  accentContainer: '#e2e7d1',
  success: '#547133',
  successMuted: '#c5d0a3',
  badgeText: '#96561e',
  badgeBackground: '#f8ecdf',
  error: '#a3341f',
  errorContainer: '#fbebe6',
  switchThumb: '#ffffff',
  backdrop: 'rgba(16, 21, 9, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...POSTER_COLORS,
  background: '#000000',
  surface: '#141414',
  surfaceHighlight: '#1f1f1f',
  surfaceMuted: '#1f1f1f',
  border: '#2b2b2b',
  textPrimary: '#f2f2f2',
  textSecondary: '#9c9c9c',
  placeholder: '#8a8a8a',
  primary: '#f2f2f2',
  onPrimary: '#000000',
  accent: '#88994f',
  accentContainer: '#262b16',
  success: '#aac987',
  successMuted: '#4c562c',
  badgeText: '#e3a570',
  badgeBackground: '#34210b',
  error: '#f0a08c',
  errorContainer: '#33150e',
  switchThumb: '#f2f2f2',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** Values for the `boxShadow` style. */
  shadows: { control: string; card: string; floating: string };
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: LIGHT_COLORS,
  shadows: {
    control: '0 1px 3px rgba(40, 54, 24, 0.3)',
    card: '0 6px 20px rgba(40, 54, 24, 0.10)',
    floating: '0 12px 28px rgba(40, 54, 24, 0.16)',
  },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: DARK_COLORS,
  shadows: {
    control: '0 1px 3px rgba(0, 0, 0, 0.4)',
    card: '0 6px 20px rgba(0, 0, 0, 0.3)',
    floating: '0 12px 28px rgba(0, 0, 0, 0.6)',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const SCREEN_PADDING = SPACING.xl;

/** A narrower window gets the compact variant of a layout. */
export const MIN_REGULAR_WIDTH = 360;

/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 600;

export const RADII = {
  thumbnail: 12,
  control: 18,
  card: 24,
  poster: 32,
  sheet: 40,
  full: 999,
} as const;

/** Apply as `minHeight`, so that enlarged text still fits. */
export const HEIGHTS = { button: 58, field: 56, row: 54, chip: 48, target: 44 } as const;

/** Set no `fontWeight` on these: Android then falls back to the system font. */
export const FONTS = {
  display: 'Fraunces_600SemiBold',
  bold: 'Outfit_800ExtraBold',
  semibold: 'Outfit_600SemiBold',
  medium: 'Outfit_500Medium',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.display, fontSize: 40, lineHeight: 48, letterSpacing: -0.6 },
  displaySmall: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  titleLarge: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.7 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  titleSmall: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  numberLarge: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  number: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  button: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  badge: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  posterLine: { fontFamily: FONTS.medium, fontSize: 19, lineHeight: 26 },
  labelLarge: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 23 },
  caption: { fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
