import {
  CATEGORY_NAMES,
  common,
  MONTH_NAMES,
  MOOD_NAMES,
  RATING_NAMES,
  TRIGGER_NAMES,
} from '@/constants/copy/common';
import { purchasesCopy } from '@/constants/copy/purchases';
import { shiftDays } from '@/rules/days';
import type { ShownPurchase } from '@/rules/merchants/shown';
import { searchesIn, type Search } from '@/rules/search/search';
import type { Day } from '@/types/values';
import { timeText, weekdayAndDate } from '@/utils/format/dates';
import { priceText } from '@/utils/format/prices';
import { selectPurchases } from './purchases';
import { memoised, selectToday, type Selector } from './records';

/** Keeps the words it has worked out until the day changes, and "Yesterday" with it. */
export const selectSearchOf = memoised([selectToday], (today: Day) => {
  const nearDays = { [today]: common.today, [shiftDays(today, -1)]: common.yesterday };
  return searchesIn({
    // Whole, with the year: "december" should find yesterday's purchases too.
    day: (day) => `${nearDays[day] ?? ''} ${weekdayAndDate(day, '')}`,
    time: timeText,
    price: priceText,
    months: MONTH_NAMES,
    labels: {
      ...CATEGORY_NAMES,
      ...MOOD_NAMES,
      ...TRIGGER_NAMES,
      ...RATING_NAMES,
      demo: common.demo,
      refunded: purchasesCopy.refunded,
    },
  });
});

export const selectSearch: Selector<Search<ShownPurchase>> = memoised(
  [selectSearchOf, selectPurchases],
  (searchOf, purchases) => searchOf(purchases),
);
