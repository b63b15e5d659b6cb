import type { RefCallback } from 'react';
import type { View } from 'react-native';

/**
 * Even with `touch-action: none`, Chrome takes a fast drag for an unseen fling, and spends the next
 * tap on stopping it. That would be the first chip of the regret sheet.
 */
export const claimTouches: RefCallback<View> = (view) => {
  const element = view as HTMLElement | null;
  element?.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
};
