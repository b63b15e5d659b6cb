import type { Institution } from '@/rules/wire';
import type { ClockTime, Day } from '@/types/values';
import type { AccountType, Category } from '@/types/vocabulary';

export const TRANSACTION_KINDS = ['purchase', 'refund', 'transfer', 'income'] as const;

export interface BankTransaction {
  id: string;
  /** The day of purchase, not of posting. */
  date: Day;
  time?: ClockTime | null;
  merchant: string;
  amountMinor: number;
  category?: Category | null;
  kind: (typeof TRANSACTION_KINDS)[number];
  pending?: boolean | null;
}

export interface BankAccount {
  id: string;
  name: string;
  type: AccountType;
  currency: string;
  balanceMinor: number;
  transactions: BankTransaction[];
}

export interface Delivery {
  institution: Institution;
  accounts: BankAccount[];
}

/** The one place an aggregator plugs in. A refusal is thrown as an `ApiError` with its message. */
export interface BankProvider {
  institutions(): Promise<Institution[]>;
  link(institutionId: string, now: number): Promise<Delivery>;
  refresh(
    connection: { institutionId: string; wasReconnected: boolean },
    now: number,
  ): Promise<Delivery | 'needs_reauth'>;
}
