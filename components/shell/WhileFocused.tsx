import type { Store } from '@reduxjs/toolkit';
import { useNavigation } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

interface Focus {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

function pausedWhenHidden(store: Store, screen: Focus): Store {
  let shown: unknown = store.getState();
  return {
    ...store,
    getState: () => (screen.isFocused() ? (shown = store.getState()) : shown),
    subscribe(listener) {
      const stops = [store.subscribe(listener), screen.addListener('focus', listener)];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** A screen that is covered keeps the state it last saw, so its selectors do no work until it is back. */
function WhileFocused({ children }: { children: ReactNode }): ReactElement {
  const store = useStore();
  const navigation = useNavigation<Focus>();
  return (
    <Provider store={useMemo(() => pausedWhenHidden(store, navigation), [store, navigation])}>
      {children}
    </Provider>
  );
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <WhileFocused>{children}</WhileFocused>;
}
