import { router, useFocusEffect, useNavigation, useRoute } from 'expo-router';
import { useCallback } from 'react';

// A prepared screen is mounted out of sight, so that opening it has little left to do.

/** How long things must be still before work is done for a screen that nobody sees yet. */
export const SETTLE_MS = 300;

interface Stack {
  navigate(name: string): void;
  getState(): { preloadedRoutes?: { key: string; name: string }[] };
}

/** While this screen shows, keeps another screen of the root stack prepared. Gives the way to open it. */
export function usePrepareScreen(name: string, isWanted: boolean): () => void {
  const stack = useNavigation<Stack>('/');
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return undefined;
      const timer = setTimeout(() => {
        const isThere = stack.getState().preloadedRoutes?.some((route) => route.name === name);
        if (!isThere) router.prefetch(`/${name}`);
      }, SETTLE_MS);
      return () => clearTimeout(timer);
    }, [stack, name, isWanted]),
  );
  return () => stack.navigate(name);
}

/** A browser's Back can make an open screen a prepared one again. */
export function useIsPrepared(): boolean {
  const { key } = useRoute();
  const { preloadedRoutes = [] } = useNavigation<Stack>().getState();
  return preloadedRoutes.some((route) => route.key === key);
}
