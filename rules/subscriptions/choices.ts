import type { Day } from '@/types/values';
import type { ShownPurchase } from '../merchants/shown';
import type { Subscription } from '../records';
import { isNearDueDate } from './cadence';
import type { DetectedSeries, MerchantIdOf } from './detect';
import { isHalfToTwice, isWithinTenPercent, unitPrice } from './prices';

type Match = (choice: Subscription, series: DetectedSeries) => boolean;

/** Finds each series' choice by what it was made on, the surest sign first, then the latest. */
export function choicesBySeries(
  detected: readonly DetectedSeries[],
  choices: readonly Subscription[],
  idOf: MerchantIdOf,
): Map<DetectedSeries, Subscription> {
  const byCharge: Match = ({ chargeId }, { charges }) => charges.some(({ id }) => id === chargeId);
  const byMerchantAndPrice =
    (isLike: (charged: number, chosen: number) => boolean): Match =>
    ({ cadence, merchant, currency, amountMinor, demo }, series) =>
      cadence === series.cadence &&
      idOf(merchant) === series.merchantId &&
      series.charges.some(
        (charge) =>
          charge.currency === currency &&
          Boolean(demo ?? charge.demo) === Boolean(charge.demo) &&
          isLike(unitPrice(charge), amountMinor),
      );

  const chosen = new Map<DetectedSeries, Subscription>();
  let left = [...choices].sort((a, b) => b.updatedAt - a.updatedAt);
  for (const matches of [
    byCharge,
    byMerchantAndPrice(Object.is),
    byMerchantAndPrice(isWithinTenPercent),
  ]) {
    left = left.filter((choice) => {
      const fitting = detected.filter((series) => matches(choice, series));
      const series = fitting.find((each) => !chosen.has(each));
      if (series) chosen.set(series, choice);
      return fitting.length === 0;
    });
  }
  return chosen;
}

/** A cancelled row stays cancelled when it is dismissed. */
export function cancelledOn(choice: Subscription): Day | null {
  if (choice.status === 'cancelled') return choice.reviewedOn;
  return (choice.status === 'dismissed' && choice.cancelledOn) || null;
}

/** The latest charge that shows a cancellation did not take. */
export function chargeAfterCancelling(
  { charges, rhythm, payee }: DetectedSeries,
  choice: Subscription,
): ShownPurchase | undefined {
  const day = cancelledOn(choice);
  if (!day) return undefined;
  // Without a list, the charges of that day are taken to have been there.
  const isNew = ({ id, date }: ShownPurchase): boolean =>
    date >= day && !(choice.knownCharges?.includes(id) ?? date === day);
  const own = new Set(charges);
  const last = charges.findLast((charge) => !isNew(charge)) ?? (charges[0] as ShownPurchase);
  const ofOtherPlans = new Set(
    payee.series.flatMap((series) => (series.charges.every(isNew) ? [] : series.charges)),
  );
  const couldBeThisPlan = (purchase: ShownPurchase): boolean =>
    own.has(purchase) ||
    (!ofOtherPlans.has(purchase) &&
      isHalfToTwice(unitPrice(purchase), choice.amountMinor) &&
      isNearDueDate(purchase.date, last.date, rhythm));
  const buysNothingElse = payee.purchases.every((each) => isNew(each) || couldBeThisPlan(each));
  return payee.purchases
    .filter((each) => isNew(each) && !each.refundedOn && (buysNothingElse || couldBeThisPlan(each)))
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .at(-1);
}
