import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Secrets } from './secrets';

/** Browsers have no keychain. */
export const secrets: Secrets = AsyncStorage;
