import { LIMITS } from '../limits';
import { shorten } from '../text';
import { readableMerchant } from './firstRule';
import type { Reading } from './identity';

export function readBankText(text: string): Reading {
  return { name: shorten(readableMerchant(text), LIMITS.name), category: 'other' };
}

export function readTypedName(name: string): Reading {
  return { name, category: 'other' };
}
