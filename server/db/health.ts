import { randomBytes } from 'node:crypto';
import type { Database } from './tables';

/** SQLite's and PostgreSQL's codes for storage that is full, failing or read-only. */
const STORAGE_CODES = /^(SQLITE_(FULL|IOERR|READONLY)|53100|58030|25006)/;
/** More than the app's largest push takes. */
const ROOM_TO_RECOVER = 1024 * 1024;

export function isStorageFailure(error: unknown): boolean {
  return STORAGE_CODES.test((error as { code?: string }).code ?? '');
}

/** Tells whether the database takes writes, by making one. A full disk still answers reads. */
export class StorageHealth {
  private hasFailed = false;
  private probing: Promise<boolean> | undefined;

  constructor(private readonly db: Database) {}

  note(error: unknown): void {
    this.hasFailed ||= isStorageFailure(error);
  }

  /** Callers that come together share one write. */
  canWrite(): Promise<boolean> {
    return (this.probing ??= this.probe().finally(() => (this.probing = undefined)));
  }

  private async probe(): Promise<boolean> {
    try {
      // A few bytes still fit where a push did not.
      if (this.hasFailed) await this.write(ROOM_TO_RECOVER);
      await this.write(16);
      this.hasFailed = false;
    } catch (error) {
      if (!isStorageFailure(error)) throw error;
      this.hasFailed = true;
    }
    return !this.hasFailed;
  }

  /** Random, so that it is neither compressed nor passed over as unchanged. */
  private async write(bytes: number): Promise<void> {
    const filler = randomBytes(bytes / 2).toString('hex');
    await this.db.updateTable('health_probe').set({ filler }).execute();
  }
}
