import { useRef, useState, type ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { pauseCopy as copy } from '@/constants/copy/pause';
import * as field from '@/rules/fields';
import { startPause } from '@/store/actions/pauses';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCurrency } from '@/store/selectors/settings';
import { amountText, bindField, minorUnitsOf, useForm, whenValid } from '@/utils/formFields';
import { PauseSteps, type StartedPause } from './PauseSteps';

export function PauseScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const [started, setStarted] = useState<StartedPause>();
  const wasSubmitted = useRef(false);
  const form = useForm({ item: '', price: '', link: '' });
  const schema = object({ item: field.item, price: amountText(currency), link: field.link });
  const start = (): void => {
    const { values } = form;
    if (wasSubmitted.current) return;
    wasSubmitted.current = true;
    const item = values.item.trim();
    const priceMinor = minorUnitsOf(values.price, currency);
    const id = dispatch(
      startPause({ item, priceMinor, currency, link: values.link.trim() || null }),
    );
    setStarted({ id, item, price: { amountMinor: priceMinor, currency }, at: Date.now() });
  };
  const guard = useDiscardGuard(form.dirty && !started);
  if (started) return <PauseSteps pause={started} />;
  return (
    <Screen
      kind="modal"
      title={copy.title}
      action={<Button label={copy.start} onPress={() => whenValid(form, schema, start)} />}
    >
      <Text color="textMuted">{copy.intro}</Text>
      <Field
        label={copy.item}
        placeholder={copy.itemExample}
        autoFocus
        {...bindField(form, 'item')}
      />
      <Field label={copy.price(currency)} isAmount {...bindField(form, 'price')} />
      <Field
        label={copy.link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...bindField(form, 'link')}
      />
      {guard.question}
    </Screen>
  );
}
