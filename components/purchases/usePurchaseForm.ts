import { useMemo, useState } from 'react';
import { object } from 'yup';
import { purchasesCopy } from '@/constants/copy/purchases';
import { amountToText } from '@/rules/amountText';
import { localDay, localTime } from '@/rules/days';
import * as field from '@/rules/fields';
import type { Purchase } from '@/rules/records';
import { addPurchase, editPurchase, type PurchaseDetails } from '@/store/actions/purchases';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors/settings';
import type { Category } from '@/types/vocabulary';
import { priceText } from '@/utils/format/prices';
import { amountText, minorUnitsOf } from '@/utils/formFields';
import { decimalMark } from '@/utils/platform/locale';
import { showToast } from '@/utils/toast';
import { useForm, type Form } from '@/utils/useForm';

export interface PurchaseValues {
  amount: string;
  merchant: string;
  category: Category;
  date: string;
  time: string;
  note: string;
}
export type PurchaseFormState = Form<PurchaseValues>;

function valuesOf(purchase: Purchase | undefined, category: Category): PurchaseValues {
  const now = Date.now();
  if (!purchase)
    return {
      amount: '',
      merchant: '',
      category,
      date: localDay(now),
      time: localTime(now),
      note: '',
    };
  const { merchant, date, time, note } = purchase;
  return {
    amount: amountToText(purchase, decimalMark()),
    merchant,
    category: purchase.category,
    date,
    time: time ?? '',
    note: note ?? '',
  };
}

function detailsOf(
  { amount, merchant, category, date, time, note }: PurchaseValues,
  currency: string,
): PurchaseDetails {
  return {
    amountMinor: minorUnitsOf(amount, currency),
    currency,
    merchant: merchant.trim(),
    category,
    date,
    time: time || null,
    note: note.trim() || null,
  };
}

interface Result {
  form: PurchaseFormState;
  currency: string;
  /** Shows what is wrong, or hands the saving to `finish`. */
  saveWith(finish: (save: () => void) => void): void;
}

export function usePurchaseForm(purchase: Purchase | undefined): Result {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const currency = purchase?.currency ?? settings.currency;
  const [initialValues] = useState(() =>
    valuesOf(purchase, settings.focusCategories[0] ?? 'other'),
  );
  const isBankRow = Boolean(purchase?.bankText);

  const schema = useMemo(
    () =>
      object({
        // A bank's amount may be past the limit on typed ones, and is fine as long as it is left alone.
        amount: amountText(currency).transform((typed: string) =>
          isBankRow && typed === initialValues.amount ? '1' : typed,
        ),
        merchant: field.merchant,
        date: field.pastDay,
        time: field.clockTime,
        note: field.note,
      }),
    [currency, initialValues, isBankRow],
  );

  const form = useForm(initialValues, schema);

  const save = (): void => {
    const details = detailsOf(form.values, currency);
    if (!purchase) {
      dispatch(addPurchase(details));
      return showToast(purchasesCopy.added(priceText(details), details.merchant));
    }
    // Only what was edited, so that a change synced in meanwhile is kept.
    const before = detailsOf(initialValues, currency);
    const edited = Object.entries(details).filter(
      ([name, value]) => value !== Reflect.get(before, name),
    );
    dispatch(editPurchase(purchase.id, Object.fromEntries(edited)));
  };

  return {
    form,
    currency,
    saveWith: (finish) => form.submit(() => finish(save)),
  };
}
