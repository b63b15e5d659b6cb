import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { MoneyField } from '@/components/ui/MoneyField';
import { Sheet, type CloseSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { settingsCopy as copy } from '@/constants/copy/settings';
import { changeSettings } from '@/store/actions/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrency, selectHourlyPay } from '@/store/selectors/settings';
import type { Money } from '@/types/values';
import { priceText } from '@/utils/format/prices';
import { amountRule, moneyOf, toTyped } from '@/utils/typedAmounts';
import { useForm } from '@/utils/useForm';

function PaySheet({ pay, onClosed }: { pay: Money | null; onClosed: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const form = useForm(
    // Pay in another currency carries its code, so that a bare number is in the user's own.
    pay && pay.currency !== currency
      ? { amount: `${toTyped(pay).amount} ${pay.currency}`, currency }
      : { amount: pay ? toTyped(pay).amount : '', currency },
    ({ amount }) => object(amount.trim() ? { amount: amountRule } : {}),
  );
  const save = (close: CloseSheet): void =>
    form.submit((values) => {
      const { amountMinor = null, currency: code = null } = values.amount.trim()
        ? moneyOf(values)
        : {};
      if (form.isDirty) {
        dispatch(changeSettings({ hourlyPayMinor: amountMinor, hourlyPayCurrency: code }));
      }
      close();
    });
  return (
    <Sheet
      title={copy.hourlyPay}
      onClosed={onClosed}
      action={(close) => <Button label={common.save} onPress={() => save(close)} />}
    >
      {(close) => (
        <>
          <MoneyField
            form={form}
            label={copy.hourlyPayField}
            isInSheet
            onSubmitEditing={() => save(close)}
          />
          <Text variant="caption" color="textMuted">
            {copy.hourlyPayNote}
          </Text>
        </>
      )}
    </Sheet>
  );
}

export function HourlyPayRow(): ReactElement {
  const pay = useAppSelector(selectHourlyPay);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        label={copy.hourlyPay}
        value={pay ? priceText(pay) : copy.notSet}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PaySheet pay={pay} onClosed={() => setIsOpen(false)} />}
    </>
  );
}
