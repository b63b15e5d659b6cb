import type { ChallengeTemplate } from '@/types/content';

export const CHALLENGE_TEMPLATES: ChallengeTemplate[] = [
  {
    id: 'essentials-only',
    title: 'Three days of essentials',
    description: 'Buy only what you had already planned to.',
    durationDays: 3,
  },
  {
    id: 'no-delivery',
    title: 'A week without delivery',
    description: 'Cook it, or go and fetch it yourself.',
    durationDays: 7,
  },
  {
    id: 'quiet-evenings',
    title: 'Quiet evenings',
    description: 'No shopping apps or sites after 9 pm.',
    durationDays: 7,
  },
  {
    id: 'unsubscribe',
    title: 'One less e-mail a day',
    description: 'Leave one shop’s mailing list or alerts each day.',
    durationDays: 5,
  },
  {
    id: 'sleep-on-it',
    title: 'Sleep on it',
    description: 'Wait a night before anything you had not planned.',
    durationDays: 14,
  },
  {
    id: 'use-what-you-own',
    title: 'Use what you own',
    description: 'No new clothes, gadgets or beauty products.',
    durationDays: 30,
  },
];
