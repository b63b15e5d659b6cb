import type { ClockTime, Day } from '@/types/values';
import type { MerchantFields } from '../merchants/identity';
import type { PurchaseData } from '../records';
import type { Identified } from './twins';

/** A posted purchase or refund, from a linked account or a file. */
export interface BankRow {
  kind: 'purchase' | 'refund';
  date: Day;
  isPostingDate?: boolean;
  time?: ClockTime | null;
  /** Positive for both kinds. */
  amountMinor: number;
  currency: string;
  bankText: string;
  bankCategory?: string | null;
  /** Set if the bank sent it before under the same id: where it went, and what differs now. */
  earlier?: { purchaseId: string; hasNewAmount: boolean; hasNewDate: boolean };
}

/** What differs between a linked account and a file. */
export interface Origin {
  /** The account's or the statement's. */
  id: string;
  /** Given to each purchase that it adds. */
  fields: Pick<PurchaseData, 'accountId' | 'demo' | 'statementId'>;
  /** In a bank's final record every row is a purchase. Elsewhere equal rows may be one sent twice. */
  isFinal: boolean;
  /** From the row's duplicate key, never from the merchant rule. Each `attempt` gives another. */
  purchaseIdOf(row: BankRow, attempt: number): string;
  /** Whether a stored bank purchase can be one of this origin's rows. */
  mayHold(purchase: Identified): boolean;
  /** How many of these equal refunds have marked a purchase, which may be gone or edited since. */
  timesApplied(refunds: readonly BankRow[]): number;
}

/** What the user has so far. */
export interface Holdings {
  /** Twins not folded. */
  purchases: readonly Identified[];
  isDeleted(purchaseId: string): boolean;
  merchantOf(row: Pick<BankRow, 'bankText' | 'bankCategory'>): {
    id: string;
    fields: MerchantFields;
  };
}

export interface Outcome {
  /** A `new` row adds to a purchase or marks one refunded. An `unmatched` one is a refund of none. */
  status: 'new' | 'known' | 'deleted' | 'unmatched';
  purchaseId?: string;
}

export type Changes = Map<string, Partial<PurchaseData>>;

export interface ImportPlan {
  added: Map<string, PurchaseData>;
  changed: Changes;
  outcomes: Map<BankRow, Outcome>;
  /** How many typed purchases meet their bank row. */
  typedCount: number;
}
