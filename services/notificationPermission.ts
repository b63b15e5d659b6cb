import { Platform } from 'react-native';

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface NotificationPermission {
  check(): Promise<Permission>;
  /** Shows the system's prompt, if the user has not answered it yet. */
  request(): Promise<Permission>;
}

type Library = typeof import('expo-notifications');

/** Expo Go on Android refuses to load the library. Reminders show inside the app all the same. */
async function ask(
  question: (library: Library) => Promise<{ status: Permission }>,
): Promise<Permission> {
  try {
    return (await question(await import('expo-notifications'))).status;
  } catch {
    return 'undetermined';
  }
}

export const notificationPermission: NotificationPermission = {
  check: () =>
    ask(async (library) => {
      const { status, canAskAgain } = await library.getPermissionsAsync();
      // Android 13 and later say "denied" until the user has been asked.
      return { status: status === 'denied' && canAskAgain ? 'undetermined' : status };
    }),
  request: () =>
    ask(async (library) => {
      // Android shows the prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await library.setNotificationChannelAsync('reminders', {
          name: 'Reminders',
          importance: library.AndroidImportance.DEFAULT,
        });
      }
      return library.requestPermissionsAsync();
    }),
};
