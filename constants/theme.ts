/** Colours by role. Each has one meaning, and a regret is never red. */
export interface Colors {
  page: string;
  surface: string;
  line: string;
  text: string;
  textMuted: string;
  /** The main action, worth it, and money saved. */
  accent: string;
  accentTint: string;
  onAccent: string;
  regret: string;
  regretTint: string;
  /** Ordinary chart bars, and the outline of fields. */
  bar: string;
  warning: string;
  /** Deleting, and form errors. */
  danger: string;
  backdrop: string;
}

export type Scheme = 'light' | 'dark';

export const COLORS: Record<Scheme, Colors> = {
  light: {
    page: '#F6F8FA',
    surface: '#FFFFFF',
    line: '#E3E8EE',
    text: '#171B21',
    textMuted: '#56616F',
    accent: '#1F7560',
    accentTint: '#E4F3EE',
    onAccent: '#FFFFFF',
    regret: '#6A4FC4',
    regretTint: '#EFEBFB',
    bar: '#7C8A9B',
    warning: '#8A5A00',
    danger: '#BF3535',
    backdrop: '#171B2166',
  },
  dark: {
    page: '#101418',
    surface: '#1A2027',
    line: '#2B333D',
    text: '#EEF1F5',
    textMuted: '#A3AEBB',
    accent: '#5CC9A7',
    accentTint: '#16302A',
    onAccent: '#0B1F19',
    regret: '#B3A2F5',
    regretTint: '#272240',
    bar: '#75828F',
    warning: '#F0BE62',
    danger: '#F28B8B',
    backdrop: '#000000A6',
  },
};

/** A family per weight, because Android ignores `fontWeight` on loaded fonts. */
export const FONTS = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  serif: 'InstrumentSerif_400Regular',
} as const;

export interface TextStep {
  font: keyof typeof FONTS;
  size: number;
  line: number;
  /** The most that the system's text size may enlarge it by. */
  cap: number;
}

export const TEXT_STEPS = {
  hero: { font: 'serif', size: 60, line: 66, cap: 1.15 },
  figure: { font: 'serif', size: 40, line: 46, cap: 1.3 },
  title: { font: 'serif', size: 34, line: 42, cap: 1.3 },
  subtitle: { font: 'serif', size: 26, line: 32, cap: 1.3 },
  amount: { font: 'serif', size: 21, line: 26, cap: 1.5 },
  lead: { font: 'regular', size: 18, line: 28, cap: 2 },
  heading: { font: 'strong', size: 17, line: 23, cap: 2 },
  body: { font: 'regular', size: 15, line: 22, cap: 2 },
  strong: { font: 'strong', size: 15, line: 22, cap: 2 },
  control: { font: 'strong', size: 15, line: 20, cap: 1.5 },
  /** Phone browsers zoom in on a field with smaller text. */
  input: { font: 'regular', size: 16, line: 22, cap: 2 },
  caption: { font: 'regular', size: 13, line: 18, cap: 2 },
  label: { font: 'strong', size: 13, line: 18, cap: 1.5 },
  overline: { font: 'strong', size: 11, line: 16, cap: 1.5 },
  tiny: { font: 'strong', size: 11, line: 14, cap: 1.25 },
} as const satisfies Record<string, TextStep>;

export const SPACE = { gutter: 20, gap: 12, tight: 8, inCard: 16 } as const;
export const CORNERS = { card: 20, row: 14, round: 999 } as const;
export const DURATIONS = {
  tap: 120,
  sheet: 220,
  /** A press this soon after another on the same spot is half of a double tap. */
  doubleTap: 350,
  /** A press this soon after something left by itself was aimed at that. */
  lateTap: 500,
} as const;
export const TOUCH_TARGET = 44;
/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 480;
