import { localDay } from '@/rules/days';
import type { Device } from '@/services/device';
import { clockTicked } from './status';
import type { AppStore } from './types';

/** Looks at the clock each second, which also notices a change of time or zone. */
export const TICK_MS = 1000;

/** Moves the store's clock when the minute or the day changes. Returns the way to stop. */
export function followClock(store: AppStore, device: Device): () => void {
  function tick(): void {
    const now = device.now();
    const { status } = store.getState();
    const isNewMinute = Math.floor(now / 60_000) !== Math.floor(status.now / 60_000);
    if (isNewMinute || localDay(now) !== status.today) store.dispatch(clockTicked(now));
  }
  const timer = setInterval(tick, TICK_MS);
  const stopListening = device.events.onWake(tick);
  tick();
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
