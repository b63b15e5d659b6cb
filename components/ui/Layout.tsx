import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: number;
  grow?: boolean;
}

export function Column({ gap = SPACE.gap, grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[{ gap }, grow && styles.grow, style]} />;
}

export function Row({
  gap = SPACE.tight,
  grow,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        { gap },
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
