import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { Entity, Kind } from '@/rules/records';
import type { Table } from '@/services/storage/state';
import type { Day } from '@/types/values';
import type { RootState } from '../types';

export type Selector<Result> = (state: RootState) => Result;

/** Remembers the last result only. The default keeps one per minute that the clock has shown. */
export const memoised = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

/** All records of a kind, in no particular order. */
export function allOf<K extends Kind>(kind: K): Selector<Entity<K>[]> {
  return memoised([(state) => state.saved.tables[kind] as Table<K>], (parts) =>
    ([] as Entity<K>[]).concat(...parts),
  );
}

/**
 * One result for each part, worked out again only for a part that changed, or for all when the
 * context did. The list keeps its reference while every result does.
 */
export function byPart<Part, Result, Context = undefined>(
  selectParts: Selector<readonly Part[]>,
  work: (part: Part, context: Context, before: NoInfer<Result> | undefined) => Result,
  selectContext: Selector<Context> = () => undefined as Context,
): Selector<readonly Result[]> {
  let last: { parts: readonly Part[]; context: Context; results: readonly Result[] } | undefined;
  return memoised([selectParts, selectContext], (parts: readonly Part[], context: Context) => {
    const results = parts.map((part, index) =>
      last && last.context === context && last.parts[index] === part
        ? (last.results[index] as Result)
        : work(part, context, last?.results[index]),
    );
    last = { parts, context, results: unlessSame(results, last?.results) };
    return last.results;
  });
}

/** The earlier list if it has the same entries, so that what depends on it is left alone. */
export function unlessSame<Entry>(
  list: readonly Entry[],
  before: readonly Entry[] | undefined,
): readonly Entry[] {
  return before?.length === list.length && list.every((entry, index) => entry === before[index])
    ? before
    : list;
}

export const selectToday: Selector<Day> = (state) => state.status.today;
export const selectNow: Selector<number> = (state) => state.status.now;
