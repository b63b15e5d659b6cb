import { binomialTail, fisherTail } from './statistics';
import { sumOf, type Counts, type Figures, type Tally } from './tally';

export const FEWEST_REGRETS = 3;
/** Strict, because fifteen weekdays and windows are each given a try. */
const CLEAR_TIME_CHANCE = 0.001;
/** Shared out between the chips. */
const CLEAR_TAG_CHANCE = 0.05;

export type PatternKind = 'weekday' | 'window' | 'mood' | 'trigger';

export interface Pattern extends Tally<PatternKind> {
  isClear: boolean;
  /** How often chance alone would give this much. Smaller is stronger. */
  chance: number;
  /** For a mood or trigger: all regrets that have one. */
  tagged?: number;
}

/** At least 1.5 times the overall rate, compared in integers so that exactly 1.5 counts. */
function standsOut({ rated, regrets }: Counts, overall: Counts): boolean {
  return regrets >= FEWEST_REGRETS && 2 * regrets * overall.rated >= 3 * overall.regrets * rated;
}

function timePatterns(tallies: Tally<PatternKind>[], overall: Counts): Pattern[] {
  const all = sumOf(tallies.map(({ votes }) => votes));
  return tallies
    .filter((tally) => standsOut(tally, overall))
    .map((tally) => {
      const chance = fisherTail(tally.votes.regrets, tally.votes.rated, all.regrets, all.rated);
      return { ...tally, chance, isClear: chance <= CLEAR_TIME_CHANCE };
    });
}

/** Only regrets carry tags, so the evidence is a tag's share of them, against an even share. */
function tagPatterns(tallies: Tally<PatternKind>[], overall: Counts): Pattern[] {
  const tagged = sumOf(tallies).regrets;
  return tallies
    .filter((tally) => standsOut(tally, overall))
    .map((tally) => {
      const chance = binomialTail(tally.regrets, tagged, 1 / tallies.length);
      return { ...tally, tagged, chance, isClear: chance <= CLEAR_TAG_CHANCE / tallies.length };
    });
}

/** Clear patterns first, then the strongest evidence. */
export function findPatterns({ overall, weekdays, windows, moods, triggers }: Figures): Pattern[] {
  return [
    ...timePatterns(windows, overall),
    ...timePatterns(weekdays, overall),
    ...tagPatterns(triggers, overall),
    ...tagPatterns(moods, overall),
  ].sort((a, b) => Number(b.isClear) - Number(a.isClear) || a.chance - b.chance);
}

export type NoPatternReason =
  'no_ratings' | 'no_regrets' | 'few_regrets' | 'mostly_regret' | 'even';

export function whyNoPattern({ rated, regrets }: Counts): NoPatternReason {
  if (rated === 0) return 'no_ratings';
  if (regrets === 0) return 'no_regrets';
  if (regrets < FEWEST_REGRETS) return 'few_regrets';
  return 3 * regrets > 2 * rated ? 'mostly_regret' : 'even';
}
