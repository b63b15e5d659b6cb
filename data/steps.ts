import type { Fit } from '@/rules/insights/steps';
import { categoryOf, type Tally } from '@/rules/insights/tally';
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

function merchantChallenge(name: string, category: Category): ChallengeTemplate {
  if (CHALLENGE_FOR[category] === FOR_REGULAR_CHARGES) return template(FOR_REGULAR_CHARGES);
  if (category === 'health') return template();
  const { title, ...rest } = template(MERCHANT_BREAK);
  return { ...rest, title: shorten(`${title} ${name}`, LIMITS.name) };
}

export function fitFor(tally: Tally): Fit {
  const { kind, value } = tally;
  if (kind === 'weekday') return { challenge: template(`weekday-${value}`) };
  if (kind === 'window') {
    return { challenge: template(value === '21' ? 'quiet-evenings' : `window-${value}`) };
  }
  const category = categoryOf(tally) ?? 'other';
  if (kind === 'merchant') return { challenge: merchantChallenge(tally.name, category) };

  const challenge = template(CHALLENGE_FOR[value as Category]);
  if (kind === 'category') {
    return NEVER_CAPPED.includes(category) ? { challenge } : { challenge, cap: category };
  }
  return { challenge, lesson: LESSONS.find(({ helpsWith }) => helpsWith.includes(value as Mood)) };
}
