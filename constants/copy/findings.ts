import type { Counts } from '@/rules/insights/counts';
import type { FacetKind } from '@/rules/insights/facets';
import type { NoFindingReason } from '@/rules/insights/findings';
import type { GoalPeriod } from '@/types/vocabulary';
import { counted } from './common';

const NO_FINDING: Record<NoFindingReason, string> = {
  no_ratings: 'Nothing is rated in this period. Rate a few purchases, or choose a longer period.',
  no_regrets:
    'No regrets in this period, so there is nothing to explain. A pattern takes at least 3.',
  few_regrets:
    'A pattern takes at least 3 regrets with something in common, and this period has fewer.',
  mostly_regret:
    'More than two in three of these purchases were regrets, and nothing stands out among them. The charts still show where they fall. Rating everyday purchases too gives a fuller picture.',
  even: 'No merchant, category, day, time, mood or trigger stands out from the rest. More ratings, with times and tags, may change that.',
};

const ELSEWHERE: Partial<Record<FacetKind, string>> = {
  merchant: 'elsewhere',
  category: 'in other categories',
  window: 'at other times',
  weekday: 'on other days',
};

export const findingsCopy = {
  title: 'Your patterns',
  clear: 'Clear pattern',
  early: 'Early sign',
  earlyNote: 'An early sign could still be chance. A clear pattern is very unlikely to be.',
  noneTitle: 'No pattern yet',
  none: NO_FINDING,
  showAll: 'Show all',
  showFewer: 'Show fewer',

  weekdays: (name: string): string => `${name}s`,
  ofRated: (name: string, { rated, regrets }: Counts): string =>
    `${name}: ${regrets} of ${rated} were regrets`,
  ofTagged: (name: string, regrets: number, tagged: number): string =>
    `${name}: ${regrets} of ${tagged} tagged regrets`,
  againstOthers: (own: string, others: string, kind: FacetKind): string =>
    `${own}, against ${others} ${ELSEWHERE[kind]}`,
  shareOfTags: (share: string, kind: FacetKind): string => `${share} of the regrets with a ${kind}`,
  regretted: 'regretted',

  top: 'Your top pattern',
  seeStep: 'See what to try',
  isNew: (label: string): string => `New ${label.toLowerCase()}`,
  hasBecomeClear: 'Now a clear pattern',
  andMore: (count: number): string => `${count} more in Insights`,
  ownRecord: 'Your own record',

  gladTitle: 'Worth it to you',
  gladNote: 'The aim is more of your money going here.',
  gladCounts: (worthIt: number, rated: number): string => `${worthIt} of ${rated} were worth it`,
};

export const stepsCopy = {
  taken: 'Your step',
  beyond: 'Other steps you took',
  cap: (category: string, amount: string, period: GoalPeriod): string =>
    `Cap ${category.toLowerCase()} at ${amount} a ${period}`,
  capBasis: (spent: string, regretted: string, days: number): string =>
    `In ${counted(days, 'day')} you spent ${spent} and regretted ${regretted}.`,
  tryCap: 'Try a spending cap',
  tryLesson: (minutes: number): string => `Try a ${minutes}-minute lesson`,
  tryChallenge: (days: number): string => `Try a ${days}-day challenge`,
  actions: { cap: 'Set cap', lesson: 'Read', challenge: 'Start' },
  actionNamed: (action: string, title: string): string => `${action}: ${title}`,
  startAgain: 'Start again',
  capSet: 'Cap set. You can change it in Goals.',
  challengeStarted: 'Challenge started. Check in each day.',
  takenOn: {
    cap: (date: string): string => `Set on ${date}`,
    lesson: (date: string): string => `Finished on ${date}`,
    challenge: (date: string): string => `Started on ${date}`,
  },

  before: 'Before',
  since: 'Since',
  tagged: (regrets: number, tagged: number): string =>
    `${regrets} of ${counted(tagged, 'tagged regret')}`,
  noTagged: 'No tagged regrets',
  notCause: 'This shows what changed, not why.',
};
