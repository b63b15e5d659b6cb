import type { RefCallback } from 'react';
import type { View, ViewStyle } from 'react-native';

/** Tells whether the latest touch stayed where it landed, and when it last dragged anything. */
export type ReadTouch = () => { isTap: boolean; movedAt: number };

// Only a browser has gestures of its own to keep away from a view.

export const SCROLLS_UPRIGHT_ONLY: ViewStyle = {};

export function claimTouches(_readTouch: ReadTouch): RefCallback<View> | undefined {
  return undefined;
}
