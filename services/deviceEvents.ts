import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export interface DeviceEvents {
  /** The app came to the front, or the network came back. Returns the way to stop listening. */
  onWake(listener: () => void): () => void;
  /** Another copy of the app, such as a second tab, changed a stored key. */
  onStorageChange(listener: (key: string, text: string | null) => void): () => void;
}

export const deviceEvents: DeviceEvents = {
  onWake(listener) {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
      addNetworkStateListener(({ isConnected }) => isConnected && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  // A phone runs one copy.
  onStorageChange: () => () => undefined,
};
