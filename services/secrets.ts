import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface Secrets {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Kept out of backups, so that a token never travels to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const INSTALLED_KEY = 'coach.installed';

/**
 * The iOS keychain outlives an uninstall, and the app's storage does not. Something is stored before
 * each secret, so a secret found beside empty storage was left by an earlier install.
 */
export const secrets: Secrets = {
  async getItem(key) {
    const secret = await SecureStore.getItemAsync(key, OPTIONS);
    if (secret === null || (await AsyncStorage.getAllKeys()).length > 0) return secret;
    await secrets.removeItem(key);
    return null;
  },
  async setItem(key, value) {
    await AsyncStorage.setItem(INSTALLED_KEY, 'true');
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
