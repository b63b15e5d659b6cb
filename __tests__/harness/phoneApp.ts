import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { localDay } from '@/rules/days';
import { device } from '@/services/device';
import { emptyState } from '@/services/storage/parts';
import { Saver } from '@/services/storage/saver';
import { applyChanges } from '@/store/tables';

// The first test of a file also compiles the app.
jest.setTimeout(180_000);

export const SLOW = { timeout: 20_000 };

export const shops = (count: number, purchase: object = {}) =>
  Array.from({ length: count }, () => purchase);

/** Leaves a signed-in user's purchases on the phone, and puts it in airplane mode. */
export async function storeUser(purchases: object[]) {
  await AsyncStorage.clear();
  device.connection.fetch = () => Promise.reject(new TypeError('Network request failed'));
  const usual = {
    source: 'manual',
    merchant: 'Corner Shop',
    amountMinor: 500,
    currency: 'USD',
    date: localDay(Date.now()),
    category: 'dining',
    rating: 'unrated',
  };
  const changes: any[] = [
    {
      kind: 'settings',
      id: 'settings',
      updatedAt: 1,
      data: { currency: 'USD', reminderTime: '20:00', focusCategories: [], onboarded: true },
    },
    ...purchases.map((purchase, index) => ({
      kind: 'purchase',
      id: `p${index}`,
      updatedAt: 1,
      data: { ...usual, ...purchase },
    })),
  ];
  const empty = emptyState();
  await new Saver(AsyncStorage, 'user', empty).save({
    ...empty,
    hasPulled: true,
    tables: applyChanges(empty.tables, changes),
  });
  await device.secrets.setItem(
    'coach.session',
    JSON.stringify({ userId: 'user', email: 'me@example.com', token: 'token' }),
  );
}

export function launch(overrides: Record<string, () => never> = {}, initialUrl = '/') {
  return renderRouter({ appDir: './app', overrides }, { initialUrl });
}

export async function openApp(purchases: object[], overrides?: Record<string, () => never>) {
  await storeUser(purchases);
  const app = launch(overrides);
  await screen.findByTestId('home-streak', {}, SLOW);
  return app;
}

export const go = (route: string) => act(async () => router.navigate(route));

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
