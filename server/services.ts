import type { Mailer } from './auth/mailer';
import type { BankProvider } from './bank/provider';
import type { Database } from './db/tables';

/** What the routes work with. */
export interface Services {
  db: Database;
  mailer: Mailer;
  bank: BankProvider;
  now: () => number;
  log: (line: string) => void;
}
