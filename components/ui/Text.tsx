import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { TEXT_STEPS, type Colors } from '@/constants/theme';
import { textStyle, themed } from '@/utils/theme';

export type TextVariant = keyof typeof TEXT_STEPS;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  maxFontSizeMultiplier: cap,
  style,
  ...rest
}: Props): ReactElement {
  const textColors = useTextColors();
  return (
    <NativeText
      maxFontSizeMultiplier={cap ?? TEXT_STEPS[variant].cap}
      {...rest}
      style={[
        cap ? textStyle({ ...TEXT_STEPS[variant], cap }) : steps[variant],
        textColors[color],
        styles.base,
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
  // For figures that sit above one another. In running text it would widen hyphens too.
  tabular: { fontVariant: ['tabular-nums'] },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.8 },
  centered: { textAlign: 'center' },
});
