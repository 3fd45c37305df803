import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#526674',
  primaryDark: '#3B4B57',
  primaryTint: '#E8EDF1',
  onPrimary: '#FFFFFF',
  background: '#F5F7FA',
  surface: '#FFFFFF',
  field: '#F8FAFC',
  border: '#E2E8F0',
  borderStrong: '#B8C4CF',
  text: '#1A1D1F',
  textMuted: '#5F6B76',
  textDisabled: '#94A3B8',
  success: '#0F7A4A',
  successTint: '#E5F7ED',
  warning: '#92580A',
  warningTint: '#FFF4E5',
  danger: '#C22B2E',
  dangerTint: '#FFF1F0',
  info: '#1D5FC2',
  infoTint: '#E6EFFF',
  highlight: '#FFE7B3',
  scrim: '#1A1D1F73',
  mediaBackground: '#101417',
  transparent: '#00000000',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { foreground: 'primaryDark', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;

export const fontFamily = 'Inter';

export const typeScale = {
  brand: { fontSize: 32, lineHeight: 42, fontWeight: '700' },
  display: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;

/** Largest system font scale for text in a fixed grid, such as a header, a badge or a calendar. */
export const GRID_MAX_FONT_SCALE = 1.3;

/** Largest system font scale for a button's label, which often shares its row with another. */
export const BUTTON_MAX_FONT_SCALE = 1.5;

export const radii = {
  badge: 8,
  field: 12,
  card: 16,
  sheet: 24,
  round: 999,
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
} as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  checkbox: 26,
  illustration: 96,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconIllustration: 44,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const shadows = { floating: '0 4px 14px #1A1D1F33' } as const;
