import type AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<
  typeof AsyncStorage,
  'getAllKeys' | 'getItem' | 'setItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Every key that holds a user's data starts with this. */
export function userPrefix(userId: string): string {
  return `coach/${userId}/`;
}

/** Undefined for text that is not JSON. */
export function parseStored(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
