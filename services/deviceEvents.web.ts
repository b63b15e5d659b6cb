import type { DeviceEvents } from './deviceEvents';

export const deviceEvents: DeviceEvents = {
  onWake(listener) {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    window.addEventListener('online', listener, options);
    window.addEventListener('focus', listener, options);
    document.addEventListener('visibilitychange', () => document.hidden || listener(), options);
    return () => listening.abort();
  },
  onStorageChange(listener) {
    const forward = ({ key, newValue }: StorageEvent): void => {
      if (key !== null) listener(key, newValue);
    };
    window.addEventListener('storage', forward);
    return () => window.removeEventListener('storage', forward);
  },
};
