import { nameKey } from '@/rules/merchants/identity';

export const GENERIC_CANCEL_STEPS = [
  'Find the latest receipt to see who bills you. If it is Apple, Google or your phone carrier, cancel with them.',
  'Otherwise sign in on the service’s website and look under Account, Billing or Membership.',
  'Choose cancel, and keep going past any offers until it is confirmed.',
  'Keep the confirmation, then mark it cancelled here. You will see a flag if it is charged again.',
];

/** By how the merchant's key starts. The addresses come from public directories and may move. */
const CANCEL_PAGES: [RegExp, string][] = [
  [/^(apple($|music|tv|one|com)|itunes|icloud)/, 'support.apple.com/en-us/118428'],
  [/^google($|play|one)/, 'support.google.com/googleplay/answer/7018481'],
  [/^netflix/, 'help.netflix.com/en/node/407'],
  [/^spotify/, 'spotify.com/us/account/subscription/'],
  [/^disney($|plus)/, 'help.disneyplus.com/article/disneyplus-cancel'],
  [/^hulu/, 'help.hulu.com/article/hulu-cancel-hulu-subscription'],
  [/^audible/, 'help.audible.com/s/article/cancel-membership'],
  [/^youtube/, 'youtube.com/paid_memberships'],
  [/^adobe/, 'helpx.adobe.com/manage-account/using/cancel-subscription.html'],
  [/^(microsoft|xbox|gamepass)/, 'account.microsoft.com/services'],
];

export function cancelPageOf(merchant: string): string | undefined {
  const key = nameKey(merchant);
  return CANCEL_PAGES.find(([start]) => start.test(key))?.[1];
}
