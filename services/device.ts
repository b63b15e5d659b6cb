import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import type { Connection } from './api';
import { apiAddress } from './apiAddress';
import { reportFailure } from './crashReports';
import { deviceEvents, type DeviceEvents } from './deviceEvents';
import { notificationPermission, type NotificationPermission } from './notificationPermission';
import { discardSavedFile, saveJsonFile } from './saveFile';
import { secrets, type Secrets } from './secrets';
import type { KeyValueStore } from './storage/keyValue';

const EXPORT_FILE = 'spending-habit-coach.json';

/** All that the store needs from the machine it runs on. */
export interface Device {
  storage: KeyValueStore;
  secrets: Secrets;
  connection: Connection;
  events: DeviceEvents;
  notifications: NotificationPermission;
  now(): number;
  newId(): string;
  saveExport(json: string): Promise<void>;
  discardExport(): void;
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
  saveExport: (json) => saveJsonFile(EXPORT_FILE, json),
  discardExport: () => discardSavedFile(EXPORT_FILE),
  reportFailure,
};
