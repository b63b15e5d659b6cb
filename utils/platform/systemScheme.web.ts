import { useSyncExternalStore } from 'react';
import type { Scheme } from '@/constants/theme';

// Chrome sends no change event to a query that was read since the change. The router reads the one
// behind `useColorScheme` on every render of a route, so this one is the app's own.
const prefersDark = matchMedia('(prefers-color-scheme: dark)');

function onChange(listener: () => void): () => void {
  prefersDark.addEventListener('change', listener);
  return () => prefersDark.removeEventListener('change', listener);
}

export function useSystemScheme(): Scheme {
  return useSyncExternalStore(onChange, () => (prefersDark.matches ? 'dark' : 'light'));
}
