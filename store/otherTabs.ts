import type { Device } from '@/services/device';
import { sealOf } from '@/services/storage/bundles';
import { userPrefix } from '@/services/storage/keyValue';
import { queueKey, readQueuedWrite } from '@/services/storage/layout';
import { loadSavedState } from '@/services/storage/load';
import { discardWrite } from './actions/write';
import { writesFound } from './events';
import { isHeld } from './queue';
import type { AppStore } from './types';

/** Takes in the writes of a browser's other tabs, which may close before sending them. */
export function followOtherTabs(store: AppStore, device: Device, userId: string): () => void {
  const prefix = userPrefix(userId);

  async function takeBundles(): Promise<void> {
    const { queue } = await loadSavedState(device.storage, userId, false);
    store.dispatch(writesFound(queue.filter(({ chunk }) => chunk)));
  }

  return device.events.onStorageChange((key, text) => {
    if (!key.startsWith(prefix)) return;
    if (text === null) {
      // This tab was opened while a delete was held, and the other tab has just undone it.
      const undone = store
        .getState()
        .saved.queue.find(
          (write) => isHeld(write, device.now()) && key === prefix + queueKey(write),
        );
      if (undone) store.dispatch(discardWrite(undone));
    } else if (key === sealOf(key)) {
      // After a failed read they still come by sync, or at the next launch.
      takeBundles().catch(() => undefined);
    } else if (key.startsWith(`${prefix}queue/`)) {
      const write = readQueuedWrite(text);
      // A held delete is left to the tab that can still undo it.
      if (write && !isHeld(write, device.now())) store.dispatch(writesFound([write]));
    }
  });
}
