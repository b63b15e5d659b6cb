import { counted } from './common';

export const merchantCopy = {
  title: 'Merchant',
  open: 'About this merchant',
  openNote: 'All its purchases, its name and its category',
  count: (purchases: number): string => counted(purchases, 'purchase'),
  worthIt: (count: number): string => `${count} worth it`,
  neutral: (count: number): string => `${count} neutral`,
  regrets: (count: number): string => counted(count, 'regret'),
  unrated: (count: number): string => `${count} unrated`,
  rename: 'Rename',
  name: 'Name',
  renameNote: 'For past and future purchases. Give it another merchant’s name to join the two.',
  restore: (name: string): string => `Go back to “${name}”`,
  category: 'Category',
  categoryNote: 'For past and future purchases.',
  mute: 'Don’t ask about this merchant',
  mutedNote: 'Its purchases stay out of your cards, and still count as spending.',
  goneTitle: 'No purchases here',
  goneBody: 'They may have been deleted. Go back to pick another purchase.',
};
