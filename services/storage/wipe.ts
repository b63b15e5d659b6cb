import { userPrefix, type KeyValueStore } from './keyValue';
import { HEAD_KEY } from './layout';

export async function wipeUserData(storage: KeyValueStore, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(userPrefix(userId)));
  // The cursor goes first: left behind by a kill, it would hide the removed records from a pull.
  await storage.multiRemove([userPrefix(userId) + HEAD_KEY, ...keys]);
}
