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

export const selectToday: Selector<Day> = (state) => state.status.today;
export const selectNow: Selector<number> = (state) => state.status.now;
