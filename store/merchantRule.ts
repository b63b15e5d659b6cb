export type MerchantRule = typeof import('@/rules/merchants/read');

/** The app's only import of the rule: a second one would move its lists into the start-up code. */
export function loadMerchantRule(): Promise<MerchantRule> {
  return import('@/rules/merchants/read');
}
