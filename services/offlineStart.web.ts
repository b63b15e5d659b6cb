import { deviceEvents } from './deviceEvents';
import type { OfflineStart } from './offlineStart';

/** Copying the files must not compete with the start or with taps, so it waits for a lull. */
const LULL_MS = 2000;

function afterLull(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => {
    clearTimeout(timer);
    removeEventListener('pointerdown', wait, true);
  };
  const wait = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      cancel();
      work();
    }, LULL_MS);
  };
  addEventListener('pointerdown', wait, true);
  wait();
  return cancel;
}

function lookForRelease(): void {
  navigator.serviceWorker
    .register('/sw.js')
    .then((registration) => registration.active && registration.update())
    // Offline. What is kept stays, and the next return tries again.
    .catch(() => undefined);
}

// Browsers offer neither of these on plain http, other than on localhost.
export const offlineStart: OfflineStart = {
  keepFiles(onNewRelease) {
    // The dev server has no worker.
    if (__DEV__ || !('serviceWorker' in navigator)) return () => undefined;
    const { serviceWorker } = navigator;
    let isKept = serviceWorker.controller !== null;
    serviceWorker.oncontrollerchange = () => {
      if (isKept) onNewRelease(() => location.reload());
      isKept = true;
    };
    let cancel = afterLull(lookForRelease);
    // An installed app is resumed for weeks without being loaded, so it also looks on each return.
    const stopLooking = deviceEvents.onWake(() => {
      cancel();
      cancel = afterLull(lookForRelease);
    });
    return () => {
      cancel();
      stopLooking();
    };
  },
  keepStorage: () => void navigator.storage?.persist(),
};
