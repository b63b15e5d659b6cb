import { deviceEvents } from './deviceEvents';
import type { OfflineStart } from './offlineStart';

/** Copying the files must not compete with starting the app. */
const AFTER_START_MS = 2000;

// Browsers offer neither of these on plain http, other than on localhost. The dev server has no worker.
export const offlineStart: OfflineStart = {
  keepFiles(onNewRelease) {
    if (__DEV__ || !('serviceWorker' in navigator)) return () => undefined;
    const { serviceWorker } = navigator;
    let isKept = serviceWorker.controller !== null;
    serviceWorker.oncontrollerchange = () => {
      if (isKept) onNewRelease(() => location.reload());
      isKept = true;
    };
    // An installed app is resumed for weeks without being loaded, so it also looks on each return.
    const look = (): void =>
      void serviceWorker
        .register('/sw.js')
        .then((registration) => registration.active && registration.update())
        // Offline. What is kept stays, and the next return tries again.
        .catch(() => undefined);
    let timer = setTimeout(look, AFTER_START_MS);
    const stopLooking = deviceEvents.onWake(() => {
      clearTimeout(timer);
      timer = setTimeout(look, AFTER_START_MS);
    });
    return () => {
      clearTimeout(timer);
      stopLooking();
    };
  },
  keepStorage: () => void navigator.storage?.persist(),
};
