import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { TEXT_STEPS, type Colors } from '@/constants/theme';
import { textStyle, themed } from '@/utils/theme';
import { FittedText } from './FittedText';

export type TextVariant = keyof typeof TEXT_STEPS;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  centered?: boolean;
}

/** A number with at most a currency's sign beside it. The spaces in a price are no-break ones. */
function isFigure(line: string): boolean {
  return /^[^ ]{2,32}$/.test(line) && /\p{Nd}/u.test(line) && !/(\p{L}\P{L}*){6}/u.test(line);
}

/** Serif text that holds only figures, one to a line, shrinks where it would otherwise wrap. */
export function Text({
  variant = 'body',
  color = 'text',
  centered,
  maxFontSizeMultiplier: cap,
  style,
  ...rest
}: Props): ReactElement {
  const textColors = useTextColors();
  const { children } = rest;
  const isFitted =
    TEXT_STEPS[variant].font === 'serif' &&
    typeof children === 'string' &&
    children.split('\n').every(isFigure);
  const Shown = isFitted ? FittedText : NativeText;
  return (
    <Shown
      maxFontSizeMultiplier={cap ?? TEXT_STEPS[variant].cap}
      {...rest}
      style={[
        cap ? textStyle({ ...TEXT_STEPS[variant], cap }) : steps[variant],
        textColors[color],
        isFitted ? styles.fitted : styles.base,
        (variant === 'label' || variant === 'tiny') && styles.tabular,
        variant === 'overline' && styles.capitals,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

function mapValues<Key extends string, Value>(
  record: Record<Key, Value>,
  change: (value: Value) => TextStyle,
): Record<Key, TextStyle> {
  return Object.fromEntries(
    Object.entries<Value>(record).map(([key, value]) => [key, change(value)]),
  ) as Record<Key, TextStyle>;
}

const steps = StyleSheet.create(mapValues(TEXT_STEPS, textStyle));
const useTextColors = themed((colors) => mapValues(colors, (color) => ({ color })));
const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  // The words beside a figure give way first.
  fitted: { flexShrink: 0, maxWidth: '100%' },
  // For figures that sit above one another. In running text it would widen hyphens too.
  tabular: { fontVariant: ['tabular-nums'] },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.8 },
  centered: { textAlign: 'center' },
});
