import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import type { LazyCode } from '@/utils/lazyCode';
import { screenLayout } from './WhileFocused';

/** Soon enough to be there for the first tap, and before a browser can go offline. */
const PRELOAD_AFTER_MS = 150;
const MODAL = { presentation: 'fullScreenModal' } as const;

export function Navigator({ preload }: { preload: LazyCode<unknown>[] }): ReactElement {
  useEffect(() => {
    // A screen that needs the code tries again and shows the failure.
    const timer = setTimeout(
      () => void Promise.allSettled(preload.map((code) => code.load())),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [preload]);
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
      <Stack.Screen name="(tabs)" />
      {/* iOS swipes back from anywhere on the screen, in the same direction as "worth it". */}
      <Stack.Screen
        name="review"
        options={{ gestureEnabled: false, fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="pause" options={MODAL} />
    </Stack>
  );
}
