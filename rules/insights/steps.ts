// A step is the goal, challenge or lesson record that it made, so it syncs with nothing of its own.

import type { ChallengeTemplate, Lesson } from '@/types/content';
import type { Day, Instant } from '@/types/values';
import type { Category } from '@/types/vocabulary';
import { standingOf } from '../challenges';
import { daysBetween, localDay, localMoment } from '../days';
import type { ShownPurchase } from '../merchants/shown';
import type { Challenge, Goal, LessonProgress } from '../records';
import { suggestedCap, type SuggestedCap } from './cap';
import { GROUP_KINDS, isSameFacet, type Facet } from './facets';
import { FEWEST_REGRETS, unlockedFindings, type Finding } from './findings';
import { boughtSince, sideOf, type Side } from './scope';
import { recount, talliesOf, type Tallies, type Tally } from './tally';

const FOLLOWED_DAYS = 90;

/** What suits a finding. The challenge is for when there is no cap or lesson left to offer. */
export interface Fit {
  cap?: Category;
  lesson?: Lesson;
  challenge: ChallengeTemplate;
}

export interface StepContext {
  fitFor(tally: Tally): Fit;
  merchantIdOf(storedName: string): string;
  purchases: readonly ShownPurchase[];
  goals: readonly Goal[];
  challenges: readonly Challenge[];
  lessons: readonly LessonProgress[];
  today: Day;
}

export type OfferedStep =
  | { type: 'cap'; cap: SuggestedCap }
  | { type: 'lesson'; lesson: Lesson }
  | { type: 'challenge'; template: ChallengeTemplate };

type StepRecord = { at: number } & (
  | { type: 'cap'; goal: Goal }
  | { type: 'lesson'; lesson: Lesson }
  | { type: 'challenge'; template: ChallengeTemplate; challenge: Challenge }
);

export type TakenStep = StepRecord & { before: Side; since: Side };

/** An edit can restart a goal on a later day than it was made. */
function startOf({ startDate, createdAt }: { startDate: Day; createdAt?: Instant | null }): number {
  const created = createdAt && Date.parse(createdAt);
  return created && localDay(created) === startDate ? created : +localMoment(startDate, '00:00');
}

function capsAndLessons({ cap, lesson }: Fit, { goals, lessons }: StepContext): StepRecord[] {
  const completedAt = lessons.find(({ lessonId }) => lessonId === lesson?.id)?.completedAt;
  if (lesson && completedAt) return [{ type: 'lesson', lesson, at: Date.parse(completedAt) }];
  return goals
    .filter(({ type, category }) => type === 'spend_cap_category' && category === cap)
    .map((goal) => ({ type: 'cap', goal, at: startOf(goal) }));
}

function challengesFor(facet: Facet, fit: Fit, context: StepContext): StepRecord[] {
  const template = fit.challenge;
  return context.challenges
    .filter(
      ({ templateId, status, merchant }) =>
        templateId === template.id &&
        status !== 'abandoned' &&
        (!merchant || context.merchantIdOf(merchant) === facet.value),
    )
    .map((challenge) => ({ type: 'challenge', template, challenge, at: startOf(challenge) }));
}

function newestRecord(tally: Tally, context: StepContext): StepRecord | undefined {
  const fit = context.fitFor(tally);
  const records = [...capsAndLessons(fit, context), ...challengesFor(tally, fit, context)];
  return records.sort((a, b) => b.at - a.at)[0];
}

function withProgress(
  record: StepRecord,
  { kind, value }: Facet,
  purchases: readonly ShownPurchase[],
): TakenStep {
  const side = (isSince: boolean): Side =>
    sideOf(purchases, { facet: { kind, value }, side: { of: record.at, isSince } });
  return { ...record, before: side(false), since: side(true) };
}

/** The step that the user took about a finding, or else the one to offer. */
export function stepFor(tally: Tally, context: StepContext): OfferedStep | TakenStep {
  const fit = context.fitFor(tally);
  if (capsAndLessons(fit, context).length === 0) {
    if (fit.lesson) return { type: 'lesson', lesson: fit.lesson };
    const cap = fit.cap && suggestedCap(context.purchases, fit.cap);
    if (cap) return { type: 'cap', cap };
  }

  const record = newestRecord(tally, context);
  if (record) {
    const taken = withProgress(record, tally, context.purchases);
    const isRunning =
      record.type === 'challenge' &&
      standingOf(record.challenge, context.today).status === 'active';
    // What was done before there was anything to find was no answer to it.
    if (isRunning || taken.before.regrets >= FEWEST_REGRETS) return taken;
  }
  return { type: 'challenge', template: fit.challenge };
}

export interface FollowedStep {
  tally: Tally;
  step: TakenStep;
}

/** A step that works can end its own finding. These are the recent ones that have outlived theirs. */
export function stepsBeyond(
  shown: readonly Finding[],
  allTime: Tallies,
  context: StepContext,
): FollowedStep[] {
  const findingsAt = new Map<number, Finding[]>();
  const wasFinding = (tally: Tally, at: number): boolean => {
    const then =
      findingsAt.get(at) ??
      unlockedFindings(recount(allTime, context.purchases.filter(boughtSince(at)), []));
    findingsAt.set(at, then);
    return then.some((finding) => isSameFacet(finding, tally));
  };

  return GROUP_KINDS.flatMap((kind) => talliesOf(allTime, kind))
    .filter((tally) => tally.regrets >= FEWEST_REGRETS)
    .filter((tally) => !shown.some((finding) => isSameFacet(finding, tally)))
    .flatMap((tally) => {
      const at = newestRecord(tally, context)?.at;
      const isRecent = at && daysBetween(localDay(at), context.today) < FOLLOWED_DAYS;
      const step = isRecent && wasFinding(tally, at) && stepFor(tally, context);
      return step && 'since' in step ? { tally, step } : [];
    })
    .sort((a, b) => b.step.at - a.step.at);
}
