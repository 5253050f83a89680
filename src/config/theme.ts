import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0D141D',
  surface: '#16202C',
  surfaceRaised: '#202C3B',
  surfaceInset: '#090E15',
  border: '#2A3848',
  hatch: '#56677C',
  backdrop: '#04070BB8',

  text: '#EEF2F6',
  textSecondary: '#B0BCCA',
  textMuted: '#8D9CAE',

  accent: '#E3955C',
  accentText: '#F2B78A',
  accentSurface: '#2E231D',
  accentBorder: '#6B452B',
  onAccent: '#1B0F07',
  gradientStart: '#33251C',
  gradientEnd: '#1A202A',

  success: '#56D6A4',
  successSurface: '#11302A',
  successBorder: '#2A6B55',
  danger: '#F78F8F',
  dangerSurface: '#361E25',
  warning: '#F0C96B',
  warningSurface: '#2E2A1B',

  blue: '#85B8EA',
  teal: '#62C7BB',
  violet: '#B9A8F2',
  pink: '#EE9CC2',
} as const;

export type ColorName = keyof typeof colors;

/** Returns `color` at 14% opacity, the background of a badge. */
export function getTint(color: ColorName): string {
  return `${colors[color]}24`;
}

/** Weight is selected by family alone: with `fontWeight`, Android falls back to the system font. */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'IBMPlexMono-Regular',
  monoSemiBold: 'IBMPlexMono-SemiBold',
} as const;

/** The advance width of an IBM Plex Mono character, as a fraction of the font size. */
export const MONO_CHARACTER_WIDTH = 0.6;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  lead: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 25 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  result: { fontFamily: fonts.monoSemiBold, fontSize: 28, lineHeight: 36 },
  metric: { fontFamily: fonts.monoSemiBold, fontSize: 17, lineHeight: 24 },
  value: { fontFamily: fonts.mono, fontSize: 15, lineHeight: 22 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
  codeCaption: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { sm: 6, md: 12, lg: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  readingWidth: 680,
  wideContentWidth: 1040,
} as const;

export const ICON_STROKE_WIDTH = 1.8;
export const MOTION_DURATION_MS = 150;

/** Border and background of a card. */
export const cardSurface = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderRadius: radii.md,
  borderWidth: 1,
} as const;

/** Border and background of a field or a code block. */
export const insetSurface = { ...cardSurface, backgroundColor: colors.surfaceInset } as const;

/** Border and background of a selected row, chip or segment. */
export const selectedSurface = {
  backgroundColor: colors.accentSurface,
  borderColor: colors.accent,
} as const;
