import type { RefCallback } from 'react';
import type { View, ViewStyle } from 'react-native';
import type { ReadTouch } from './claimTouches';

export const SCROLLS_UPRIGHT_ONLY = { touchAction: 'pan-y' } as ViewStyle;

export function claimTouches(readTouch: ReadTouch): RefCallback<View> {
  // Whatever `touch-action` says, Chrome takes a fast drag for an unseen fling, and spends the next
  // tap on stopping it. That would be the first chip of the regret sheet.
  const keepDrag = (event: TouchEvent): void => {
    if (event.cancelable && readTouch().movedAt > 0) event.preventDefault();
  };
  // A card moves with the mouse, so a drag that began on one of its controls ends as a click on it.
  const dropClick = (event: MouseEvent): void => {
    if (event.detail > 0 && !readTouch().isTap) event.stopPropagation();
  };
  return (view) => {
    const element = view as HTMLElement | null;
    const listening = new AbortController();
    const { signal } = listening;
    element?.addEventListener('touchmove', keepDrag, { passive: false, signal });
    element?.addEventListener('click', dropClick, { capture: true, signal });
    return () => listening.abort();
  };
}
