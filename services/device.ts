import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import type { Connection } from './api';
import { apiAddress } from './apiAddress';
import { reportFailure } from './crashReports';
import { deviceEvents, type DeviceEvents } from './deviceEvents';
import { notificationPermission, type NotificationPermission } from './notificationPermission';
import { discardSavedFiles, saveFile, type TextFile } from './saveFile';
import { secrets, type Secrets } from './secrets';
import type { KeyValueStore } from './storage/keyValue';

/** All that the store needs from the machine it runs on. */
export interface Device {
  storage: KeyValueStore;
  secrets: Secrets;
  connection: Connection;
  events: DeviceEvents;
  notifications: NotificationPermission;
  now(): number;
  newId(): string;
  /** Hands a file to the user: the share sheet on a phone, a download in a browser. */
  saveFile(file: TextFile): Promise<void>;
  discardSavedFiles(): void;
  reportFailure(code: string, error: unknown): void;
}

export const device: Device = {
  storage: AsyncStorage,
  secrets,
  connection: { baseUrl: apiAddress(), fetch: (url, init) => fetch(url, init) },
  events: deviceEvents,
  notifications: notificationPermission,
  now: () => Date.now(),
  // `randomUUID` throws on plain-http pages other than localhost.
  newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
  saveFile,
  discardSavedFiles,
  reportFailure,
};
