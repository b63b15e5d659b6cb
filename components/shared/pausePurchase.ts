import { router } from 'expo-router';
import { pauseCopy as copy } from '@/constants/copy/pause';
import type { Money } from '@/types/values';
import { showToast } from '@/utils/toast';

const OFFER_MS = 10_000;

export function openFilledPurchase(item: string, { amountMinor, currency }: Money): void {
  router.navigate({
    pathname: '/purchases/new',
    params: { merchant: item, amountMinor, currency },
  });
}

/** After a pause that ended in buying. */
export function offerPurchase(item: string, price: Money): void {
  showToast(copy.bought, {
    action: { label: copy.addPurchase, onPress: () => openFilledPurchase(item, price) },
    lasts: OFFER_MS,
  });
}
