export type Tone = 'primary' | 'neutral' | 'success' | 'pending' | 'warning' | 'error' | 'info';

/** A text colour and the tint that it is drawn on. */
export interface ColorPair {
  text: string;
  tint: string;
}

export interface Theme {
  isDark: boolean;
  colors: typeof LIGHT_COLORS;
  tones: Record<Tone, ColorPair>;
  shadows: { card: string; floating: string };
}

export type ColorName = keyof Theme['colors'];

const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  inset: '#F1F5F9',
  text: '#0F172A',
  textSecondary: '#526179',
  divider: '#E2E8F0',
  outline: '#7C8AA0',
  primary: '#0B4D64',
  primaryTint: '#E3F1F6',
  onPrimary: '#FFFFFF',
  accent: '#F59E0B',
  onAccent: '#06222D',
  highlight: '#FDE68A',
  success: '#047857',
  error: '#B91C1C',
  onError: '#FFFFFF',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D3E4F0',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  headerCircle: 'rgba(255, 255, 255, 0.06)',
  snackbar: '#0F172A',
  snackbarAction: '#FCD34D',
  backdrop: 'rgba(15, 23, 42, 0.55)',
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    primary: { text: '#0B4D64', tint: '#E3F1F6' },
    neutral: { text: '#526179', tint: '#F1F5F9' },
    success: { text: '#065F46', tint: '#D1FAE5' },
    pending: { text: '#5B21B6', tint: '#EDE9FE' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    error: { text: '#991B1B', tint: '#FEE2E2' },
    info: { text: '#1E40AF', tint: '#DBEAFE' },
  },
  shadows: {
    card: '0 2px 10px rgba(15, 23, 42, 0.07)',
    floating: '0 6px 24px rgba(15, 23, 42, 0.18)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: '#0F0F1A',
    surface: '#1E1E2E',
    inset: '#282839',
    text: '#F1F5F9',
    textSecondary: '#A8B3C5',
    divider: '#33334A',
    outline: '#74809A',
    primary: '#7CCBE8',
    primaryTint: '#16323F',
    onPrimary: '#06222D',
    highlight: '#5C430A',
    success: '#6EE7B7',
    error: '#FCA5A5',
    onError: '#450A0A',
    snackbar: '#33334A',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    primary: { text: '#7CCBE8', tint: '#16323F' },
    neutral: { text: '#A8B3C5', tint: '#282839' },
    success: { text: '#6EE7B7', tint: '#0B3529' },
    pending: { text: '#C4B5FD', tint: '#2F2159' },
    warning: { text: '#FCD34D', tint: '#3B2A08' },
    error: { text: '#FCA5A5', tint: '#451A1E' },
    info: { text: '#93C5FD', tint: '#172B52' },
  },
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.2)',
    floating: '0 6px 24px rgba(0, 0, 0, 0.6)',
  },
};

export const HEADER_GRADIENT = ['#0B4D64', '#002873'] as const;

export const AVATAR_COLORS: readonly [ColorPair, ...ColorPair[]] = [
  { text: '#3730A3', tint: '#E0E7FF' },
  { text: '#92400E', tint: '#FEF3C7' },
  { text: '#065F46', tint: '#D1FAE5' },
  { text: '#9D174D', tint: '#FCE7F3' },
  { text: '#155E75', tint: '#CFFAFE' },
  { text: '#9A3412', tint: '#FFEDD5' },
];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { field: 14, button: 16, card: 20, header: 32, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Each weight is its own family, because Android ignores `fontWeight` for a font loaded at run time. */
export const FONTS = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  heavy: 'PlusJakartaSans_800ExtraBold',
  serif: 'SourceSerif4_400Regular',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.heavy, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: FONTS.heavy, fontSize: 17, lineHeight: 24 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 17 },
  reading: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 29 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
