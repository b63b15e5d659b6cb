const MEGABYTE = 1024 * 1024;

/** The rest of a longer cell is dropped. */
export const LONGEST_CELL = 500;

export const STATEMENT_LIMITS = {
  bytes: 10 * MEGABYTE,
  unpackedBytes: 50 * MEGABYTE,
  rows: 50_000,
  /** Stops parsing early, with room for the titles and totals around the rows. */
  filledLines: 51_000,
  columns: 200,
  lineLength: 20_000,
} as const;
