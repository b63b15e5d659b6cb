import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { MoneyField } from '@/components/ui/MoneyField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { pauseCopy as copy } from '@/constants/copy/pause';
import { RECORDS } from '@/rules/records';
import { startPause } from '@/store/actions/pauses';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrency } from '@/store/selectors/settings';
import { amountRule, moneyOf } from '@/utils/typedAmounts';
import { useForm } from '@/utils/useForm';
import { PauseSteps, type StartedPause } from './PauseSteps';

const SCHEMA = RECORDS.pauseSession.schema.pick(['item', 'link']).shape({ amount: amountRule });

export function PauseScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const ownCurrency = useAppSelector(selectCurrency);
  const [started, setStarted] = useState<StartedPause>();
  const form = useForm({ item: '', amount: '', currency: ownCurrency, link: '' }, SCHEMA);
  const guard = useDiscardGuard(form.isDirty && !started);
  if (started) return <PauseSteps pause={started} />;

  const start = (): void =>
    form.submit((values) => {
      const item = values.item.trim();
      const link = values.link.trim() || null;
      const price = moneyOf(values);
      const id = dispatch(
        startPause({ item, priceMinor: price.amountMinor, currency: price.currency, link }),
      );
      setStarted({ id, item, price, at: Date.now() });
    });
  return (
    <Screen kind="modal" title={copy.title} action={<Button label={copy.start} onPress={start} />}>
      <Text color="textMuted">{copy.intro}</Text>
      <Field
        label={copy.item}
        placeholder={copy.itemExample}
        autoFocus
        onSubmitEditing={() => form.focus('amount')}
        {...form.bind('item')}
      />
      <MoneyField form={form} label={copy.price} onSubmitEditing={start} />
      <Field
        label={copy.link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={start}
        {...form.bind('link')}
      />
      <Button
        kind="plain"
        icon="Clock"
        label={copy.past}
        onPress={() => router.navigate('/pauses')}
      />
      {guard.question}
    </Screen>
  );
}
