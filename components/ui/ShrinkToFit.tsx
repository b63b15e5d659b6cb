import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** Centres content that cannot scroll, and scales it down where it would be cut off. */
export function ShrinkToFit({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const heights = useRef({ room: 0, content: 0 });
  const [scale, setScale] = useState(1);
  const measure = (part: 'room' | 'content', { nativeEvent }: LayoutChangeEvent): void => {
    heights.current[part] = nativeEvent.layout.height;
    const { room, content } = heights.current;
    // A covered screen measures as nothing.
    if (room > 0 && content > 0) setScale(Math.min(1, room / content));
  };
  return (
    <View style={styles.room} onLayout={(event) => measure('room', event)}>
      <View
        style={[style, scale < 1 && { transform: [{ scale }] }]}
        onLayout={(event) => measure('content', event)}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, justifyContent: 'center' } });
