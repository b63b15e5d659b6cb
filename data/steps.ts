import type { Fit } from '@/rules/insights/steps';
import type { Tally } from '@/rules/insights/tally';
import { LIMITS } from '@/rules/limits';
import { shorten } from '@/rules/text';
import type { ChallengeTemplate } from '@/types/content';
import type { Category, Mood, Trigger } from '@/types/vocabulary';
import { challengeTemplate } from './challenges';
import { LESSONS } from './lessons';

const FOR_ANYTHING = 'sleep-on-it';
const FOR_REGULAR_CHARGES = 'one-charge-a-day';
export const MERCHANT_BREAK = 'merchant-break';

const CHALLENGE_FOR: Partial<Record<Category | Trigger | Mood, string>> = {
  dining: 'plan-tomorrow',
  groceries: 'essentials-only',
  clothing: 'use-what-you-own',
  beauty: 'use-what-you-own',
  electronics: 'use-what-you-own',
  transport: 'plan-tomorrow',
  subscriptions: FOR_REGULAR_CHARGES,
  bills: FOR_REGULAR_CHARGES,
  sale: 'unsubscribe',
  ad: 'unsubscribe',
  boredom: 'something-else',
  social_media: 'not-from-the-feed',
  friends: 'own-limit',
  convenience: 'plan-tomorrow',
  reward: 'free-treats',
  bored: 'something-else',
  happy: 'free-treats',
};

/** Charges that come by themselves, care that nobody should ration, and a mixture. */
const NEVER_CAPPED: Category[] = ['subscriptions', 'bills', 'health', 'other'];

function template(id: string = FOR_ANYTHING): ChallengeTemplate {
  return challengeTemplate(id) as ChallengeTemplate;
}

export function fitFor({ kind, value, example }: Tally): Fit {
  if (kind === 'weekday') return { challenge: template(`weekday-${value}`) };
  if (kind === 'window') {
    return { challenge: template(value === '21' ? 'quiet-evenings' : `window-${value}`) };
  }
  if (example) {
    if (CHALLENGE_FOR[example.category] === FOR_REGULAR_CHARGES) {
      return { challenge: template(FOR_REGULAR_CHARGES) };
    }
    if (example.category === 'health') return { challenge: template() };
    const { title, ...rest } = template(MERCHANT_BREAK);
    return { challenge: { ...rest, title: shorten(`${title} ${example.merchant}`, LIMITS.name) } };
  }

  const challenge = template(CHALLENGE_FOR[value as Category]);
  if (kind === 'category') {
    const category = value as Category;
    return NEVER_CAPPED.includes(category) ? { challenge } : { challenge, cap: category };
  }
  return { challenge, lesson: LESSONS.find(({ helpsWith }) => helpsWith.includes(value as Mood)) };
}
