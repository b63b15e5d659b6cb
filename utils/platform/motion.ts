import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

let isReduced = false;
const listeners = new Set<() => void>();

function update(value: boolean): void {
  isReduced = value;
  for (const listener of listeners) listener();
}

/** Called once at launch, so that the answer is known before anything moves. */
export function followMotionSetting(): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function usePrefersStillness(): boolean {
  return useSyncExternalStore(subscribe, () => isReduced);
}
