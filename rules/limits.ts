export const LIMITS = {
  /** In ordinary units of any currency. */
  amount: 1_000_000,
  /** Text limits count characters as people see them. */
  name: 80,
  note: 500,
  link: 2000,
  focusCategories: 3,
  writesPerPush: 500,
  bytesPerPush: 4 * 1024 * 1024,
  recordsPerUser: 100_000,
  earliestDay: '1970-01-01',
} as const;

export const SETTINGS_ID = 'settings';
export const STREAK_ID = 'streak';
