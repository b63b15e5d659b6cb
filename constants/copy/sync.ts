import { counted } from './common';

export const syncCopy = {
  download: (done: number, total: number): string => `Syncing ${done} of ${total}`,
  unsent: (count: number): string => `${counted(count, 'change')} waiting to sync`,
  rejected: (count: number): string => `${counted(count, 'change')} not accepted by the server`,
  failed: 'Could not sync. Trying again soon',
  syncing: 'Syncing',
  review: 'Review',
};
