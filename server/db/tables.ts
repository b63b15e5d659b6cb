import type { Kysely } from 'kysely';
import type { Kind } from '@/rules/records';

export interface Tables {
  users: {
    id: string;
    email: string;
    created_at: number;
    /** The position of the user's latest change, which cursors refer to. */
    last_position: number;
    record_count: number;
    /** How many versions have ever been stored for the user. */
    write_count: number;
  };
  sessions: {
    token_hash: string;
    /** Null once the account is deleted, so that its devices can be told to wipe themselves. */
    user_id: string | null;
    expires_at: number;
  };
  sign_ins: { email_hash: string; state: string; expires_at: number };
  records: {
    user_id: string;
    kind: Kind;
    id: string;
    position: number;
    updated_at: number;
    /** JSON, or null for a deleted record. */
    data: string | null;
    /** JSON: when each field was last written, or null if all were at `updated_at`. */
    stamps: string | null;
  };
  applied_writes: { user_id: string; write_id: string; write_count: number };
  /** The positions that each recent transaction took. */
  commits: { user_id: string; first_position: number; last_position: number };
  /** Which purchase each of a bank's rows went to, and what the row said then. */
  bank_rows: {
    user_id: string;
    account_id: string;
    row_hash: string;
    purchase_id: string;
    amount_hash: string;
    date_hash: string;
  };
  /** One row, which the health check writes. */
  health_probe: { filler: string };
}

export type Database = Kysely<Tables>;
