import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

/** A browser has no `adjustsFontSizeToFit`. */
export function FittedText({ style, numberOfLines, ...rest }: TextProps): ReactElement {
  const text = useRef<Text & HTMLElement>(null);
  const fit = (): void => {
    const node = text.current;
    if (!node) return;
    node.style.zoom = '';
    const { clientWidth: room, scrollWidth: needed } = node;
    if (room > 0 && needed > room) node.style.zoom = String((room - 1) / needed);
  };
  // Keyed by its words, since longer ones that overflow the same box bring no layout event.
  return (
    <Text
      key={String(rest.children)}
      ref={text}
      {...rest}
      onLayout={fit}
      style={[style, styles.unbroken]}
    />
  );
}

const styles = StyleSheet.create({ unbroken: { whiteSpace: 'pre' } as TextStyle });
