import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { device } from '@/services/device';
import { useAppSelector } from '@/store/hooks';
import { selectCurrency } from '@/store/selectors/settings';
import { priceText } from '@/utils/format/prices';
import type { LazyCode } from '@/utils/lazyCode';
import { screenLayout } from './WhileFocused';

/** Soon enough to be there for the first tap, and before a browser can go offline. */
const PRELOAD_AFTER_MS = 150;
const MODAL = { presentation: 'fullScreenModal' } as const;

export function Navigator({ preload }: { preload: LazyCode<unknown>[] }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  useEffect(() => {
    const timer = setTimeout(() => {
      // The first price loads the locale's data and the first id its library. Both take frames.
      device.newId();
      priceText({ amountMinor: 0, currency });
      // After a failure, the screen that needs the code tries again and shows it.
      void Promise.allSettled(preload.map((code) => code.load()));
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [preload, currency]);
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
