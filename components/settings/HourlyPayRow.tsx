import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type CloseSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { settingsCopy as copy } from '@/constants/copy/settings';
import { amountToText, readAmount } from '@/rules/amountText';
import { changeSettings } from '@/store/actions/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrency, selectHourlyPay } from '@/store/selectors/settings';
import { priceText } from '@/utils/format/prices';
import { decimalMark } from '@/utils/platform/locale';

export function HourlyPayRow(): ReactElement {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const pay = useAppSelector(selectHourlyPay);
  const [draft, setDraft] = useState<{ text: string; problem?: string }>();

  const save = (close: CloseSheet): void => {
    const text = draft?.text ?? '';
    const reading = text.trim() === '' ? null : readAmount(text, currency, decimalMark());
    if (reading && 'problem' in reading) return setDraft({ text, ...reading });
    dispatch(
      changeSettings({
        hourlyPayMinor: reading && reading.amountMinor,
        hourlyPayCurrency: reading && currency,
      }),
    );
    close();
  };
  return (
    <>
      <ListRow
        label={copy.hourlyPay}
        value={pay ? priceText(pay) : copy.notSet}
        onPress={() =>
          setDraft({ text: pay?.currency === currency ? amountToText(pay, decimalMark()) : '' })
        }
      />
      {draft && (
        <Sheet
          title={copy.hourlyPay}
          onClosed={() => setDraft(undefined)}
          action={(close) => <Button label={common.save} onPress={() => save(close)} />}
        >
          {(close) => (
            <>
              <Field
                label={copy.hourlyPayField(currency)}
                isAmount
                value={draft.text}
                error={draft.problem}
                onChangeText={(text) => setDraft({ text })}
                onSubmitEditing={() => save(close)}
              />
              <Text variant="caption" color="textMuted">
                {copy.hourlyPayNote}
              </Text>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
