import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = 4000;

/** The setting if there is one; otherwise the page's own origin, or on a phone the dev machine. */
export function apiAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  if (Platform.OS === 'web') return '';
  const devMachine = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${devMachine}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_PORT}`;
}

/** Why a store build can never reach its server. Each call would only seem to be offline. */
export function apiAddressProblem(): 'missing' | 'notHttps' | undefined {
  if (Platform.OS === 'web' || __DEV__ || Constants.expoConfig?.hostUri) return undefined;
  if (!process.env.EXPO_PUBLIC_API_URL) return 'missing';
  return /^https:\/\//i.test(apiAddress()) ? undefined : 'notHttps';
}
