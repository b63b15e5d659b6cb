import { loadMerchantRule } from '@/store/merchantRule';
import { lazyCode } from '@/utils/lazyCode';

/** With the merchant rule, so that once this has loaded an import needs no network. */
export const engineCode = lazyCode(
  async () => (await Promise.all([import('./engine'), loadMerchantRule()]))[0],
);
