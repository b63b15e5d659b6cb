import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** One light tick. A phone that cannot give one is no reason for an error. */
export function tick(): void {
  if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
}
