const MEGABYTE = 1024 * 1024;

export const STATEMENT_LIMITS = {
  bytes: 10 * MEGABYTE,
  unpackedBytes: 50 * MEGABYTE,
  rows: 50_000,
} as const;
