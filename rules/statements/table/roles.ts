import { isCurrency } from '../../currencies';
import * as HEADING from '../words/headings';
import { wordsOf, wordsWithoutAccents } from '../words/list';

export const DATE_ROLES = ['purchaseDate', 'date', 'postingDate', 'valueDate'] as const;
export const AMOUNT_ROLES = ['amount', 'perhapsAmount', 'out', 'in', 'originalAmount'] as const;
export const PARTY_ROLES = ['merchant', 'payee', 'name'] as const;
export const TEXT_ROLES = [...PARTY_ROLES, 'description', 'memo'] as const;

/** What a heading says that its column holds. Its cells must still bear that out. */
export type Role =
  | (typeof DATE_ROLES | typeof AMOUNT_ROLES | typeof TEXT_ROLES)[number]
  | 'time'
  | 'balance'
  | 'currency'
  | 'originalCurrency'
  | 'payer'
  | 'type'
  | 'category'
  | 'status'
  | 'unused';

const LONGEST_HEADING = 80;

export function isAmong(roles: readonly Role[], role: Role | undefined): boolean {
  return role !== undefined && roles.includes(role);
}

/** The order settles compounds: "Value date" is no amount, and "Merchant city" no payee. */
function roleOfWords(words: string): Role | undefined {
  const has = (list: RegExp): boolean => list.test(words);
  if (has(HEADING.DATE) && !has(HEADING.BALANCE)) {
    if (has(HEADING.OF_ANOTHER_DAY)) return 'unused';
    if (has(HEADING.OF_POSTING)) return 'postingDate';
    if (has(HEADING.OF_VALUE)) return 'valueDate';
    return has(HEADING.OF_PURCHASE) ? 'purchaseDate' : 'date';
  }
  if (has(HEADING.TIME)) return has(HEADING.OF_POSTING) ? 'postingDate' : 'time';
  if (has(HEADING.BALANCE)) return 'balance';
  if (has(HEADING.CATEGORY)) return 'category';
  if (has(HEADING.STATUS)) return 'status';
  if (has(HEADING.SIDE_FIGURE) && !/ (?:after|incl\w*) /.test(words)) return 'unused';
  const isAboutAccount = [HEADING.IDENTIFIER, HEADING.ACCOUNT, HEADING.CHEQUE].some(has);
  const isMoney = [HEADING.AMOUNT, HEADING.PERHAPS_AMOUNT, HEADING.OUT, HEADING.IN].some(has);
  // "Amount in currency" means a foreign one, unless it is the account's.
  const isInCurrency = has(HEADING.AMOUNT) && has(HEADING.CURRENCY) && !has(HEADING.BILLED);
  if (isMoney && (has(HEADING.ORIGINAL) || isInCurrency)) return 'originalAmount';
  if (has(HEADING.CURRENCY) && !has(HEADING.AMOUNT)) {
    return has(HEADING.ORIGINAL) ? 'originalCurrency' : 'currency';
  }
  if (!has(HEADING.IDENTIFIER) && !/ (?:credit|debit) (?:card|account) $/.test(words)) {
    if (has(HEADING.OUT)) return has(HEADING.IN) ? 'amount' : 'out';
    // "Amount in EUR" is not money in.
    if (has(HEADING.IN) && !/ amount in \S/.test(words)) return 'in';
  }
  if (has(HEADING.AMOUNT)) return 'amount';
  if (has(HEADING.PLACE) && !has(HEADING.NAME)) return 'unused';
  const party = has(HEADING.MERCHANT) ? 'merchant' : has(HEADING.PAYEE) && 'payee';
  if (party && !has(HEADING.MEMO) && !has(HEADING.TYPE)) {
    const isName = !isAboutAccount || (has(HEADING.NAME) && !/ bank/.test(words));
    return isName ? party : 'unused';
  }
  if (has(HEADING.PAYER)) return 'payer';
  // Banks put anything under a bare "Code", even the payee.
  if (isAboutAccount) return words === ' code ' ? 'memo' : 'unused';
  if (has(HEADING.TYPE) && !has(HEADING.MEMO)) return 'type';
  if (has(HEADING.NAME)) return 'name';
  if (has(HEADING.DESCRIPTION)) return 'description';
  if (has(HEADING.MEMO)) return 'memo';
  return has(HEADING.PERHAPS_AMOUNT) ? 'perhapsAmount' : undefined;
}

export function headingWords(heading: string): string {
  return wordsOf(heading.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

export function roleOf(heading: string): Role | undefined {
  if (heading === '' || heading.length > LONGEST_HEADING) return undefined;
  if (isCurrency(heading.replace('$', ''))) return 'amount';
  return roleOfWords(headingWords(heading)) ?? roleOfWords(wordsWithoutAccents(heading));
}
