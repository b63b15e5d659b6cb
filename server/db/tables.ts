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
  sign_ins: { email_hash: string; state: string; touched_at: number };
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
}

export type Database = Kysely<Tables>;
