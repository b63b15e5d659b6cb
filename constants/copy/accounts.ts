import { counted } from './common';

export const accountsCopy = {
  title: 'Accounts',
  emptyTitle: 'No linked accounts',
  emptyBody: 'Link one, or import a statement from any bank. Its purchases arrive ready to rate.',
  linkNew: 'Link new',
  choose: 'Choose a bank',
  demoNote:
    'These banks are demo data. Their purchases are made up, and you can remove them in one step under Accounts.',
  noInstitutions: 'This server has no banks to link.',
  refresh: 'Refresh',
  unlink: 'Unlink',
  reconnect: 'Reconnect',
  expired: 'Access expired. Reconnect to get new purchases.',
  lastSynced: (when: string): string => `Last synced: ${when}`,
  closed: 'Closed',
  closedNote: 'The bank no longer lists it. Its purchases stay.',
  opened: 'New account',
  unlinkAgain: 'Unlink again',
  unlinkTitle: (name: string): string => `Unlink ${name}?`,
  unlinkBody: 'Its past purchases and your ratings stay. No new ones will arrive.',
  removeDemo: 'Remove demo data',
  removeDemoTitle: 'Remove demo data?',
  removeDemoBody: (count: number): string =>
    `This deletes ${counted(count, 'demo purchase')} with their ratings, and your choices on demo subscriptions. The demo banks are unlinked. Purchases you added or imported stay.`,
  remove: 'Remove',
  removeAgain: 'Remove again',
};
