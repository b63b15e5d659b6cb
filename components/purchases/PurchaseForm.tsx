import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { deletePurchase } from '@/components/shared/deletePurchase';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Message } from '@/components/ui/Message';
import { MoneyField } from '@/components/ui/MoneyField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { common } from '@/constants/copy/common';
import { purchaseFormCopy as copy, purchasesCopy } from '@/constants/copy/purchases';
import type { Purchase } from '@/rules/records';
import { addPurchase, editPurchase } from '@/store/actions/purchases';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectPurchase } from '@/store/selectors/purchases';
import { selectSettings } from '@/store/selectors/settings';
import type { Thunk } from '@/store/types';
import type { Category } from '@/types/vocabulary';
import { priceText } from '@/utils/format/prices';
import { showToast } from '@/utils/toast';
import { useAfterPaint } from '@/utils/useAfterPaint';
import { useForm } from '@/utils/useForm';
import { CategoryChoice } from './CategoryChoice';
import { MerchantField } from './MerchantField';
import {
  blankValues,
  detailsOf,
  editSchema,
  editsOf,
  filledFrom,
  NEW_PURCHASE,
  valuesOf,
  type PurchaseFormState,
  type PurchaseValues,
} from './purchaseValues';
import { WhenFields } from './WhenFields';

function addAndConfirm(values: PurchaseValues): Thunk {
  return (dispatch) => {
    const details = detailsOf(values);
    dispatch(addPurchase(details));
    showToast(purchasesCopy.added(priceText(details), details.merchant));
  };
}

interface FieldsProps {
  form: PurchaseFormState;
  isNew: boolean;
  /** Each save brings the recent merchants up to date. */
  savedCount?: number;
  onSuggestCategory: (category: Category | undefined, isPicked: boolean) => void;
  onSubmit: () => void;
  /** Follows the last field. */
  children: ReactNode;
}

function PurchaseFields({
  form,
  isNew,
  savedCount,
  children,
  ...merchant
}: FieldsProps): ReactElement {
  // A new purchase starts with its amount, so the rest may come a frame later.
  const showsRest = useAfterPaint(true, !isNew);
  const chooseCategory = useLatestCallback((category: Category) => form.set('category', category));
  return (
    <>
      <MoneyField
        testID="amount"
        form={form}
        label={copy.amount}
        autoFocus={isNew}
        onSubmitEditing={() => form.focus('merchant')}
      />
      <MerchantField key={savedCount} field={form.bind('merchant')} {...merchant} />
      {showsRest && (
        <>
          <CategoryChoice chosen={form.values.category} onChoose={chooseCategory} />
          <WhenFields form={form} isNew={isNew} />
          <Field label={copy.note} multiline {...form.bind('note')} />
          {children}
        </>
      )}
    </>
  );
}

/** Starts from the `merchant`, `amountMinor` and `currency` in its address, if any. */
export function AddPurchaseScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams();
  const settings = useAppSelector(selectSettings);
  const [initial] = useState(() => filledFrom(params, blankValues(settings)));
  const [savedCount, setSavedCount] = useState(0);
  const form = useForm(initial, NEW_PURCHASE);
  const guard = useDiscardGuard(form.isDirty);

  const save = (): void =>
    form.submit((values) => guard.finish(() => dispatch(addAndConfirm(values))));
  const saveAndStay = (): void =>
    form.submit((values) => {
      dispatch(addAndConfirm(values));
      form.reset({ ...blankValues(settings, values.date), currency: values.currency });
      setSavedCount(savedCount + 1);
    });
  return (
    <Screen
      kind="modal"
      title={copy.addTitle}
      action={<Button testID="save-purchase" label={common.save} onPress={save} />}
    >
      <PurchaseFields
        form={form}
        isNew
        savedCount={savedCount}
        onSuggestCategory={(category) => form.suggest('category', category ?? initial.category)}
        onSubmit={save}
      >
        <Button kind="secondary" icon="Plus" label={copy.saveAndAdd} onPress={saveAndStay} />
      </PurchaseFields>
      {guard.question}
    </Screen>
  );
}

function PurchaseEditor({ purchase }: { purchase: Purchase }): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [isGone, setIsGone] = useState(false);
  const form = useForm(valuesOf(purchase), (values) =>
    isGone ? NEW_PURCHASE : editSchema(purchase, values),
  );
  const guard = useDiscardGuard(form.isDirty);

  const save = (): void =>
    form.submit((values) => {
      if (!selectPurchase(store.getState(), purchase.id)) return setIsGone(true);
      guard.finish(() => dispatch(editPurchase(purchase.id, editsOf(purchase, values))));
    });
  const saveAsNew = (): void =>
    form.submit((values) => guard.finish(() => dispatch(addAndConfirm(values))));
  return (
    <Screen
      kind="modal"
      title={copy.editTitle}
      action={<Button testID="save-purchase" label={common.save} onPress={save} />}
      footer={
        isGone && <Notice text={copy.gone} action={{ label: copy.saveAsNew, onPress: saveAsNew }} />
      }
    >
      <PurchaseFields
        form={form}
        isNew={false}
        // Mending a name's spelling is no reason to change a saved category.
        onSuggestCategory={(category, isPicked) => {
          if (category && isPicked) form.suggest('category', category);
        }}
        onSubmit={save}
      >
        {!isGone && (
          <Button
            kind="danger"
            label={purchasesCopy.deletePurchase}
            onPress={() => guard.finish(() => dispatch(deletePurchase(purchase)))}
          />
        )}
      </PurchaseFields>
      {guard.question}
    </Screen>
  );
}

export function EditPurchaseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useAppStore();
  const [purchase] = useState(() => selectPurchase(store.getState(), id));
  if (purchase) return <PurchaseEditor purchase={purchase} />;
  return (
    <Screen kind="modal" title={copy.editTitle}>
      <Message icon="Receipt" title={purchasesCopy.goneTitle} body={purchasesCopy.goneBody} />
    </Screen>
  );
}
