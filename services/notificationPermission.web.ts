import type { NotificationPermission, Permission } from './notificationPermission';

/** Some phone browsers have no notifications to allow. Reminders show in the page all the same. */
const isSupported = (): boolean => 'Notification' in window;

async function check(): Promise<Permission> {
  if (!isSupported()) return 'granted';
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const notificationPermission: NotificationPermission = {
  check,
  async request() {
    if (isSupported()) await Notification.requestPermission();
    return check();
  },
};
