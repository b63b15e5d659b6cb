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
  };
  applied_writes: { user_id: string; write_id: string };
}

export type Database = Kysely<Tables>;
