import { legacy_createStore as createStore, type Store } from '@reduxjs/toolkit';
import { useNavigation } from 'expo-router';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Provider, useStore } from 'react-redux';
import { SETTLE_MS, useIsPrepared } from '@/utils/preparedScreens';
import { useAfterPaint } from '@/utils/useAfterPaint';

interface Focus {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/** Dispatches to the real store, but shows its state only as of the last `catchUp`. */
function laggingView(store: Store): Store & { catchUp(): void } {
  const shown = createStore(() => store.getState());
  return {
    ...shown,
    dispatch: store.dispatch,
    catchUp: () => void shown.dispatch({ type: 'caughtUp' }),
  };
}

/**
 * Keeps hidden screens from slowing the one in sight. A covered screen keeps the state it last saw
 * until it is back. A prepared one mounts in the background and catches up between changes.
 */
function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const store = useStore();
  const navigation = useNavigation<Focus>();
  const isPrepared = useIsPrepared();
  const isWaitOver = useAfterPaint(isPrepared, false);
  const view = useMemo(() => laggingView(store), [store]);

  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const follow = (): void => {
      clearTimeout(timer);
      if (navigation.isFocused()) view.catchUp();
      else if (isPrepared) timer = setTimeout(view.catchUp, SETTLE_MS);
    };
    follow();
    const stops = [store.subscribe(follow), navigation.addListener('focus', follow)];
    return () => {
      clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }, [store, view, navigation, isPrepared]);

  return (
    <Provider store={view}>
      {(!isPrepared || isWaitOver) && children}
      {/* The page's style sheet finds a prepared screen by this. */}
      {isPrepared && <View id="prepared-screen" />}
    </Provider>
  );
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <WhileFocused>{children}</WhileFocused>;
}
