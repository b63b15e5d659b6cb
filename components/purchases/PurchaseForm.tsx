import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { deletePurchase } from '@/components/shared/deletePurchase';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { common } from '@/constants/copy/common';
import { purchaseFormCopy as copy, purchasesCopy } from '@/constants/copy/purchases';
import type { Purchase } from '@/rules/records';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectPurchase } from '@/store/selectors/purchases';
import { bindField } from '@/utils/formFields';
import { CategoryChoice } from './CategoryChoice';
import { MerchantField } from './MerchantField';
import { usePurchaseForm } from './usePurchaseForm';
import { WhenFields } from './WhenFields';

export function PurchaseForm({ purchase }: { purchase?: Purchase }): ReactElement {
  const dispatch = useAppDispatch();
  const { form, currency, saveWith } = usePurchaseForm(purchase);
  const guard = useDiscardGuard(form.dirty);
  const save = (): void => saveWith(guard.finish);
  return (
    <Screen
      kind="modal"
      title={purchase ? copy.editTitle : copy.addTitle}
      action={<Button testID="save-purchase" label={common.save} onPress={save} />}
    >
      <Field
        testID="amount"
        label={copy.amount(currency)}
        isAmount
        autoFocus={!purchase}
        onSubmitEditing={() => form.focus('merchant')}
        {...bindField(form, 'amount')}
      />
      <MerchantField
        field={form.bind('merchant')}
        onSuggestCategory={(c) => c && !purchase && form.suggest('category', c)}
        onSubmit={save}
      />
      <CategoryChoice form={form} />
      <WhenFields form={form} isNew={!purchase} />
      <Field label={copy.note} multiline {...bindField(form, 'note')} />
      {purchase && (
        <Button
          kind="danger"
          label={purchasesCopy.deletePurchase}
          onPress={() => guard.finish(() => dispatch(deletePurchase(purchase)))}
        />
      )}
      {guard.question}
    </Screen>
  );
}

export function EditPurchaseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useAppStore();
  const [purchase] = useState(() => selectPurchase(store.getState(), id));
  if (purchase) return <PurchaseForm purchase={purchase} />;
  return (
    <Screen kind="modal" title={copy.editTitle}>
      <Message icon="Receipt" title={purchasesCopy.goneTitle} body={purchasesCopy.goneBody} />
    </Screen>
  );
}
