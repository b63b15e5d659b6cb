import { createContext, useContext } from 'react';
import { PixelRatio, Platform, StyleSheet, type TextStyle } from 'react-native';
import { COLORS, FONTS, type Colors, type Scheme, type TextStep } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return COLORS[useContext(SchemeContext)];
}

/** Makes a hook for styles that depend on the theme. Each theme's are built once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme): Styles =>
    (built[scheme] ??= StyleSheet.create(build(COLORS[scheme])));
  return function useStyles() {
    return stylesFor(useContext(SchemeContext));
  };
}

/** On a phone the cap is a prop of the text. In a browser it goes in the size itself. */
export function textStyle({ font, size, line, cap }: TextStep): TextStyle {
  if (Platform.OS !== 'web') return { fontFamily: FONTS[font], fontSize: size, lineHeight: line };
  const scaled = (points: number): number =>
    `min(${points / 16}rem, ${points * cap}px)` as unknown as number;
  const fallback = font === 'serif' ? 'serif' : 'sans-serif';
  return {
    fontFamily: `${FONTS[font]}, ${fallback}`,
    fontSize: scaled(size),
    lineHeight: scaled(line),
  };
}

/** A width that grows with the user's text size, for words that need that much room. */
export function textWidth(points: number): number {
  if (Platform.OS === 'web') return `${points / 16}rem` as unknown as number;
  return points * PixelRatio.getFontScale();
}
