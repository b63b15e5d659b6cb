import { sealOf } from './bundles';
import { userPrefix, type KeyValueStore } from './keyValue';
import { HEAD_KEY } from './layout';

async function keysOf(storage: KeyValueStore, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(userPrefix(userId)));
}

/** Whether a wipe would lose a write, of this tab or another. */
export async function holdsUnsent(storage: KeyValueStore, userId: string): Promise<boolean> {
  return (await keysOf(storage, userId)).some(
    (key) => key.startsWith(`${userPrefix(userId)}queue/`) || key === sealOf(key),
  );
}

export async function wipeUserData(storage: KeyValueStore, userId: string): Promise<void> {
  // The cursor goes first: left behind by a kill, it would hide the removed records from a pull.
  await storage.multiRemove([userPrefix(userId) + HEAD_KEY, ...(await keysOf(storage, userId))]);
}
