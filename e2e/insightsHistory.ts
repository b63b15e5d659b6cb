import { daysAgo } from './harness';

export interface Bought {
  merchant: string;
  category: string;
  amountMinor: number;
  date: string;
  time: string;
  rating: string;
  mood?: string;
  trigger?: string;
}

function habit(
  { count, regrets, firstDay, daysApart }: Record<string, number>,
  { mood, trigger, ...usual }: Omit<Bought, 'date' | 'rating'>,
): Bought[] {
  return Array.from({ length: count! }, (_, index) => ({
    ...usual,
    amountMinor: usual.amountMinor + 37 * index,
    date: daysAgo(firstDay! + daysApart! * index),
    ...(index >= count! - regrets! ? { rating: 'regret', mood, trigger } : { rating: 'worth_it' }),
  }));
}

/** Eight weeks with three habits that are regretted, each on other purchases, and two that are not. */
export const HISTORY: Bought[] = [
  ...habit(
    { count: 11, regrets: 10, firstDay: 1, daysApart: 5 },
    { merchant: 'Corner Shop', category: 'groceries', amountMinor: 2100, time: '16:20' },
  ),
  ...habit(
    { count: 6, regrets: 6, firstDay: 2, daysApart: 9 },
    { merchant: '', category: 'clothing', amountMinor: 4800, time: '19:05' },
  ).map((purchase, index) => ({ ...purchase, merchant: `Boutique ${'ABCDEF'[index]}` })),
  ...habit(
    { count: 5, regrets: 4, firstDay: 20, daysApart: 8 },
    { merchant: 'Dashbite', category: 'dining', amountMinor: 2600, time: '22:40', mood: 'tired' },
  ),
  ...habit(
    { count: 28, regrets: 0, firstDay: 0, daysApart: 2 },
    { merchant: 'Larkspur Coffee', category: 'dining', amountMinor: 420, time: '16:45' },
  ),
  ...habit(
    { count: 18, regrets: 1, firstDay: 0, daysApart: 3 },
    { merchant: 'Green Market', category: 'groceries', amountMinor: 3900, time: '18:30' },
  ),
];

export const dollars = (purchases: Bought[]) =>
  (purchases.reduce((sum, { amountMinor }) => sum + amountMinor, 0) / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });

export const regretsIn = (purchases: Bought[]) =>
  purchases.filter(({ rating }) => rating === 'regret');
