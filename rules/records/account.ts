import { ACCOUNT_STATUSES, ACCOUNT_TYPES } from '@/types/vocabulary';
import * as field from '../fields';
import { declareKind } from './declare';

/** Written by the server alone. */
export const account = declareKind(
  {
    institutionId: field.text().required(),
    institutionName: field.text().required(),
    accountName: field.text().required(),
    type: field.choice(ACCOUNT_TYPES).required(),
    balanceMinor: field.wholeNumber().required(),
    currency: field.currency.required(),
    status: field.choice(ACCOUNT_STATUSES).required(),
    lastSyncedAt: field.instant.required(),
    demo: field.flag.nullable(),
    /** When expired access was last granted again. */
    reconnectedAt: field.instant.nullable(),
    /** When the bank first listed it, if that was after linking. */
    openedAt: field.instant.nullable(),
    /** When the bank stopped listing it. */
    closedAt: field.instant.nullable(),
  },
  { most: 500 },
);
