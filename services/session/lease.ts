import type { Device } from '../device';

/** The device as one session may use it, so that no late save, reminder or file outlives a wipe. */
export interface DeviceLease {
  device: Device;
  /** Refuses further writes, and resolves once those under way are over. */
  end(): Promise<void>;
}

export function leaseDevice(device: Device): DeviceLease {
  const { storage } = device;
  const underWay = new Set<Promise<void>>();
  let hasEnded = false;

  const unlessEnded = (write: () => Promise<void>): Promise<void> =>
    hasEnded ? Promise.reject(new Error('The session has ended')) : write();
  function tracked(write: () => Promise<void>): Promise<void> {
    const done = unlessEnded(write);
    underWay.add(done);
    return done.finally(() => underWay.delete(done));
  }

  return {
    device: {
      ...device,
      storage: {
        getAllKeys: () => storage.getAllKeys(),
        getItem: (key) => storage.getItem(key),
        multiGet: (keys) => storage.multiGet(keys),
        setItem: (key, text) => tracked(() => storage.setItem(key, text)),
        multiSet: (entries) => tracked(() => storage.multiSet(entries)),
        multiRemove: (keys) => tracked(() => storage.multiRemove(keys)),
      },
      // Not waited for: the file is written at once, and the share sheet stays as long as it likes.
      saveFile: (file) => unlessEnded(() => device.saveFile(file)),
    },
    async end() {
      hasEnded = true;
      await Promise.allSettled(underWay);
    },
  };
}
