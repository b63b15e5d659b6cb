export const LIMITS = {
  /** In ordinary units of any currency. */
  amount: 1_000_000,
  /** Text limits count characters as people see them. */
  name: 80,
  note: 500,
  link: 2000,
  bankText: 140,
  /** Leaves room for the rest of a record, so that a form refuses what the server would. */
  bytesPerText: 13_000,
  bytesPerRecord: 16_000,
  /** In a streak. */
  days: 10_000,
  focusCategories: 3,
  writesPerPush: 500,
  receiptsPerPull: 100,
  bytesPerPush: 4 * 1024 * 1024,
  /** Deleted ones included. Each kind has a count of its own too. */
  recordsPerUser: 300_000,
  earliestDay: '1970-01-01',
} as const;

export const SETTINGS_ID = 'settings';
export const STREAK_ID = 'streak';
