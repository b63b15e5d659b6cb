import type { AnyObjectSchema } from 'yup';
import { isCurrency } from '@/rules/currencies';
import { localDay, localTime } from '@/rules/days';
import { pastTime } from '@/rules/fields';
import { RECORDS, type PurchaseData, type SettingsData } from '@/rules/records';
import { differingFields } from '@/rules/records/entity';
import type { PurchaseDetails } from '@/store/actions/purchases';
import type { Day } from '@/types/values';
import type { Category } from '@/types/vocabulary';
import { amountRule, moneyOf, toTyped, type TypedAmount } from '@/utils/typedAmounts';
import type { Form } from '@/utils/useForm';

export interface PurchaseValues extends TypedAmount {
  merchant: string;
  category: Category;
  date: string;
  time: string;
  note: string;
}
export type PurchaseFormState = Form<PurchaseValues>;

export const NEW_PURCHASE: AnyObjectSchema = RECORDS.purchase.schema
  .pick(['merchant', 'category', 'date', 'note'])
  .shape({ amount: amountRule, time: pastTime });

/** The present time is a fair guess for today only. */
export function likelyTime(date: Day, now: number = Date.now()): string {
  return date === localDay(now) ? localTime(now) : '';
}

export function blankValues(
  { currency, focusCategories }: SettingsData,
  date: Day = localDay(Date.now()),
): PurchaseValues {
  const category = focusCategories[0] ?? 'other';
  return { amount: '', currency, merchant: '', category, date, time: likelyTime(date), note: '' };
}

/** Fills in what an address gives. Minor units mean nothing in a currency that is not known. */
export function filledFrom(params: Record<string, unknown>, blank: PurchaseValues): PurchaseValues {
  const given = (name: string): string => String(params[name] ?? '');
  const currency = given('currency').toUpperCase() || blank.currency;
  const amountMinor = /^\d{1,15}$/.test(given('amountMinor')) ? Number(params.amountMinor) : 0;
  return {
    ...blank,
    merchant: given('merchant'),
    ...(isCurrency(currency) && (amountMinor ? toTyped({ amountMinor, currency }) : { currency })),
  };
}

export function valuesOf(purchase: PurchaseData): PurchaseValues {
  const { merchant, category, date, time, note } = purchase;
  return { ...toTyped(purchase), merchant, category, date, time: time ?? '', note: note ?? '' };
}

function wordsOf({
  merchant,
  category,
  date,
  time,
  note,
}: PurchaseValues): Omit<PurchaseDetails, 'amountMinor' | 'currency'> {
  return { merchant: merchant.trim(), category, date, time: time || null, note: note.trim() || null };
}

export function detailsOf(values: PurchaseValues): PurchaseDetails {
  return { ...moneyOf(values), ...wordsOf(values) };
}

function isLeftAlone(
  purchase: PurchaseData,
  values: PurchaseValues,
  names: readonly (keyof PurchaseValues)[],
): boolean {
  const before = valuesOf(purchase);
  return names.every((name) => values[name] === before[name]);
}

const MONEY = ['amount', 'currency'] as const;
const MOMENT = ['date', 'time'] as const;

/**
 * A bank's amount may be past the limit on typed ones, and a purchase made further east may lie in
 * this zone's future. Both are fine as long as they are left alone.
 */
export function editSchema(purchase: PurchaseData, values: PurchaseValues): AnyObjectSchema {
  return NEW_PURCHASE.omit(
    [MONEY, MOMENT].filter((names) => isLeftAlone(purchase, values, names)).flat(),
  );
}

/**
 * Only what the user changed since the form opened on `purchase`. More would undo what has synced in
 * meanwhile, and store the merchant's name or category as this purchase's own.
 */
export function editsOf(purchase: PurchaseData, values: PurchaseValues): Partial<PurchaseDetails> {
  const words = wordsOf(values);
  const edited = differingFields(wordsOf(valuesOf(purchase)), words);
  const money = isLeftAlone(purchase, values, MONEY) ? {} : moneyOf(values);
  return {
    ...Object.fromEntries(Object.entries(words).filter(([name]) => edited.includes(name))),
    ...(differingFields(purchase, money).length > 0 && money),
  };
}
