import type { EarlierTarget, Entity, Kind } from '@/rules/records';
import * as words from '@/types/vocabulary';

// A record is stored as an array of cells, without field names, and checked cell by cell on the
// way in. The column order is the stored format: a new column goes at the end and is optional.

export type Row = unknown[];

interface Cell {
  /** The field's value, or undefined if the cell cannot be one. */
  read: (cell: unknown) => unknown;
  write?: (value: unknown) => unknown;
  isOptional?: boolean;
}

function where(accepts: (cell: unknown) => boolean): Cell {
  return { read: (cell) => (accepts(cell) ? cell : undefined) };
}

function listOf(accepts: (entry: never) => boolean): Cell {
  return where((cell) => Array.isArray(cell) && (cell as never[]).every(accepts));
}

function oneOf(values: readonly string[]): Cell {
  return {
    read: (cell) => (typeof cell === 'number' ? values[cell] : undefined),
    write: (value) => values.indexOf(value as string),
  };
}

function optional(cell: Cell): Cell {
  return { ...cell, isOptional: true };
}

const DAY = /^\d{4}-\d\d-\d\d$/;
const CURRENCY = /^[A-Z]{3}$/;
const isDayText = (cell: unknown): boolean => typeof cell === 'string' && DAY.test(cell);

const text: Cell = { read: (cell) => (typeof cell === 'string' ? cell : undefined) };
const number: Cell = { read: (cell) => (typeof cell === 'number' ? cell : undefined) };
const flag = where((cell) => typeof cell === 'boolean');
const day = where(isDayText);
const days = listOf(isDayText);
const currency = where((cell) => typeof cell === 'string' && CURRENCY.test(cell));
const category = oneOf(words.CATEGORIES);
const identity = { id: text, updatedAt: number };

const COLUMNS: { [K in Kind]: Record<keyof Entity<K>, Cell> } = {
  purchase: {
    ...identity,
    source: oneOf(words.SOURCES),
    merchant: text,
    amountMinor: number,
    currency,
    date: day,
    category,
    rating: oneOf(words.RATINGS),
    time: optional(text),
    ratedAt: optional(text),
    mood: optional(oneOf(words.MOODS)),
    trigger: optional(oneOf(words.TRIGGERS)),
    note: optional(text),
    accountId: optional(text),
    bankText: optional(text),
    demo: optional(flag),
    repeats: optional(number),
    countedRepeats: optional(number),
  },
  pauseSession: {
    ...identity,
    item: text,
    priceMinor: number,
    currency,
    startedAt: text,
    outcome: oneOf(words.PAUSE_OUTCOMES),
    remindAt: optional(text),
    link: optional(text),
  },
  lessonProgress: { ...identity, lessonId: text, lastPage: number, completedAt: optional(text) },
  goal: {
    ...identity,
    type: oneOf(words.GOAL_TYPES),
    target: number,
    period: oneOf(words.GOAL_PERIODS),
    startDate: day,
    createdAt: optional(text),
    category: optional(category),
    currency: optional(currency),
    earlierTargets: optional(
      listOf(
        (entry: EarlierTarget | null) => isDayText(entry?.before) && Number.isFinite(entry?.target),
      ),
    ),
  },
  challenge: {
    ...identity,
    templateId: text,
    title: text,
    durationDays: number,
    startDate: day,
    status: oneOf(words.CHALLENGE_CHOICES),
    dailyChecks: days,
  },
  streak: { ...identity, activeDays: days },
  subscription: {
    ...identity,
    merchant: text,
    amountMinor: number,
    currency,
    cadence: oneOf(words.CADENCES),
    status: oneOf(words.SUBSCRIPTION_CHOICES),
    reviewedOn: day,
  },
  settings: {
    ...identity,
    currency,
    reminderTime: text,
    focusCategories: listOf((entry) => words.CATEGORIES.includes(entry)),
    onboarded: flag,
    hourlyPayMinor: optional(number),
    hourlyPayCurrency: optional(currency),
    dailyReminder: optional(flag),
    pauseReminders: optional(flag),
  },
  account: {
    ...identity,
    institutionId: text,
    institutionName: text,
    accountName: text,
    type: oneOf(words.ACCOUNT_TYPES),
    balanceMinor: number,
    currency,
    status: oneOf(words.ACCOUNT_STATUSES),
    lastSyncedAt: text,
    demo: optional(flag),
    reconnectedAt: optional(text),
  },
};

interface Column extends Cell {
  name: string;
}

const LAYOUTS = Object.fromEntries(
  Object.entries(COLUMNS).map(([kind, cells]) => [
    kind,
    Object.entries<Cell>(cells).map(([name, { read, write, isOptional }]) => ({
      name,
      read,
      write,
      isOptional,
    })),
  ]),
) as Record<Kind, Column[]>;

export function toRow(kind: Kind, entity: Entity): Row {
  const row = LAYOUTS[kind].map(({ name, write }) => {
    const value: unknown = Reflect.get(entity, name) ?? null;
    return value !== null && write ? write(value) : value;
  });
  while (row.at(-1) === null) row.pop();
  return row;
}

/** Undefined unless every cell is what its column holds. */
export function fromRow(kind: Kind, row: unknown): Entity | undefined {
  if (!Array.isArray(row)) return undefined;
  const columns = LAYOUTS[kind];
  const entity: Record<string, unknown> = {};
  for (let index = 0; index < columns.length; index += 1) {
    const column = columns[index] as Column;
    const cell: unknown = row[index];
    if (column.isOptional && (cell === null || cell === undefined)) continue;
    const value = column.read(cell);
    if (value === undefined) return undefined;
    entity[column.name] = value;
  }
  return entity as unknown as Entity;
}
