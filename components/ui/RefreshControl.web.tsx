import { useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';
import { syncCopy } from '@/constants/copy/sync';
import { SPACE } from '@/constants/theme';

const PULL_DISTANCE = 80;

function heightOf({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent.changedTouches[0]?.pageY ?? 0;
}

/** React Native Web wraps a scroll view in its refresh control, but its own does nothing. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps): ReactElement {
  const pulledFrom = useRef(Infinity);
  const [isPulled, setIsPulled] = useState(false);
  return (
    <View
      style={style}
      onTouchStart={(event) => {
        const scroller = (event.currentTarget as unknown as HTMLElement).lastElementChild;
        pulledFrom.current = scroller?.scrollTop === 0 ? heightOf(event) : Infinity;
      }}
      onTouchMove={(event) => setIsPulled(heightOf(event) - pulledFrom.current > PULL_DISTANCE)}
      onTouchCancel={() => setIsPulled(false)}
      onTouchEnd={() => {
        if (isPulled && !refreshing) onRefresh?.();
        setIsPulled(false);
      }}
    >
      {(isPulled || refreshing) && (
        <ActivityIndicator aria-label={syncCopy.syncing} color={tintColor} style={styles.spinner} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { paddingBottom: SPACE.gap } });
