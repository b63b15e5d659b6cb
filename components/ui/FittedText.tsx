import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

/** Text that keeps its lines whole, and gets smaller where they are too long. */
export function FittedText(props: TextProps): ReactElement {
  const lines = String(props.children).split('\n').length;
  return <Text {...props} numberOfLines={lines} adjustsFontSizeToFit />;
}
