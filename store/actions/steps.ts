import { MERCHANT_BREAK } from '@/data/steps';
import type { Tally } from '@/rules/insights/tally';
import type { ChallengeTemplate } from '@/types/content';
import { selectPurchases } from '../selectors/purchases';
import { findEntity } from '../tables';
import type { Thunk } from '../types';
import { startChallenge } from './challenges';

/** A break from a merchant keeps a stored name, which still leads to it after any rename. */
export function startChallengeFor({ value }: Tally, template: ChallengeTemplate): Thunk {
  return (dispatch, getState) => {
    const shown =
      template.id === MERCHANT_BREAK
        ? selectPurchases(getState()).find(({ merchantId }) => merchantId === value)
        : undefined;
    const stored = shown && findEntity(getState().saved.tables, 'purchase', shown.id);
    dispatch(startChallenge(template, stored?.merchant));
  };
}
