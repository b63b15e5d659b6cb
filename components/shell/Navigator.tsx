import { Stack } from 'expo-router';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { closeDeck } from '@/store/actions/review';
import { useAppDispatch } from '@/store/hooks';
import type { LazyCode } from '@/utils/lazyCode';
import { UntilCovered, WhileFocused } from './WhileFocused';

/** Soon enough to be there for the first tap, and before a browser can go offline. */
const PRELOAD_AFTER_MS = 150;
const MODAL = { presentation: 'fullScreenModal' } as const;
const TABS = '(tabs)';
const CARDS = 'review';
/** It changes nothing until Save, and waking Home then would hold up the result. */
const ADD_FORM = 'purchases/new';

const screenLayout: ComponentProps<typeof Stack>['screenLayout'] = ({
  route,
  navigation,
  children,
}) => (
  <UntilCovered navigation={navigation} staysUnder={route.name === TABS ? ADD_FORM : undefined}>
    {route.name === TABS ? children : <WhileFocused>{children}</WhileFocused>}
  </UntilCovered>
);

export function Navigator({ preload }: { preload: LazyCode<unknown>[] }): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // After a failure, the screen that needs the code tries again and shows it.
    const load = (): void => void Promise.allSettled(preload.map((code) => code.load()));
    const timer = setTimeout(load, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [preload]);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      screenListeners={{
        state({ data: { state } }) {
          if (!state.routes.some(({ name }) => name === CARDS)) dispatch(closeDeck());
        },
      }}
    >
      <Stack.Screen name={TABS} />
      {/* iOS swipes back from anywhere on the screen, in the same direction as "worth it". */}
      <Stack.Screen
        name={CARDS}
        options={{ gestureEnabled: false, fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="pause" options={MODAL} />
    </Stack>
  );
}
