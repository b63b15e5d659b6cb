import { counted } from './common';

export const syncCopy = {
  download: (done: number, total: number): string => `Syncing ${done} of ${total}`,
  unsent: (count: number): string => `${counted(count, 'change')} waiting to sync`,
  rejected: (count: number): string => `${counted(count, 'change')} not accepted by the server`,
  failed: 'Could not sync. Trying again soon',
  partial:
    'Only part of your history is on this device, so the figures are incomplete. The rest comes with the next sync.',
  syncing: 'Syncing',
  review: 'Review',
};
